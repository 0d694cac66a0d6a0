import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  icon: IconName;
  iconColor?: string;
  onPress: () => void;
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} color={colors.textMuted} />;
}

/** A row that opens another screen. Group these in a dense `Card`. */
export function LinkRow({ icon, iconColor = colors.textSecondary, ...props }: LinkRowProps): ReactNode {
  return <ListRow {...props} leading={<Icon name={icon} color={iconColor} />} trailing={<Chevron />} />;
}
