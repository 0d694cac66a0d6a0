import type { PropsWithChildren, ReactNode } from 'react';
import type { TextVariant } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface StatProps extends PropsWithChildren {
  label: string;
  value: string;
  detail?: string;
  color?: string;
  variant?: TextVariant;
}

/** A labelled figure. Several in a `Row` share its width equally. */
export function Stat({ label, value, detail, color, variant = 'title', children }: StatProps): ReactNode {
  return (
    <Column
      fill
      align="center"
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      accessibilityHint={detail}
    >
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant={variant} color={color} align="center" isFigure>
        {value}
      </Text>
      {children}
      {detail !== undefined && (
        <Text variant="caption" align="center">
          {detail}
        </Text>
      )}
    </Column>
  );
}
