/** Switches between the sections of one screen. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MAX_FIGURE_SCALE, radii, spacing } from '../../theme';
import { formatBadgeCount } from '../../utils/formatNumbers';
import type { ChoiceProps } from './ChipGroup';
import { Badge } from './Pill';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  badgeCounts?: Partial<Record<Value, number>>;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
  badgeCounts,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="tablist" style={styles.container}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const badgeCount = badgeCounts?.[value] ?? 0;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <Row gap="xs" justify="center" style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? colors.text : colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              >
                {getLabel(value)}
              </Text>
              {badgeCount > 0 && <Badge label={formatBadgeCount(badgeCount)} />}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.card, borderRadius: radii.md, paddingHorizontal: spacing.xs },
  target: { flex: 1 },
  segment: { minHeight: 36, borderRadius: radii.sm },
  selected: { backgroundColor: colors.control },
});
