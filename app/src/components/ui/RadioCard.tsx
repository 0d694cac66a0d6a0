import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a single choice. Put the options in a container with `role="radiogroup"`. */
export function RadioCard({ title, description, isSelected, onSelect }: RadioCardProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <Row gap="md">
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? colors.accent : colors.textMuted}
          />
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption">{description}</Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderColor: colors.card },
  selected: { borderColor: colors.accent },
});
