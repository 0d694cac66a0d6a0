import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { Column } from './Stack';
import { Text, type TextProps } from './Text';

/** The headline and lead paragraph at the top of a form or a result. */
export function Intro({
  title,
  message,
  align,
}: {
  title: string;
  message: string;
  align?: TextProps['align'];
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="headline" role="heading" align={align}>
        {title}
      </Text>
      <Text color={colors.textSecondary} align={align}>
        {message}
      </Text>
    </Column>
  );
}
