import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: string;
  /** Draws a circle behind the icon. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled = false,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} aria-label={label}>
      <View style={[styles.circle, isFilled && styles.filled]}>
        <Icon name={icon} size={isFilled ? 18 : 22} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    borderRadius: radii.full,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.control },
});
