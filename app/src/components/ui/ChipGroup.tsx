/** A single-choice filter. It scrolls horizontally when its chips overflow. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

export function Chip({ label, isSelected, ...props }: ChipProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={isSelected ? colors.page : colors.textSecondary}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
    >
      <Row gap="sm" role="radiogroup">
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0 },
  chip: {
    minHeight: 32,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.text },
});
