import type { Metal } from '@runback/core/trophy';
import type { ReactNode } from 'react';
import { colors, metalColors } from '../../theme';
import { Icon } from '../ui';

/** A season cup, or the rank trophy when `cup` is `null`. */
export function PrizeIcon({ cup, size }: { cup: Metal | null; size: number }): ReactNode {
  return (
    <Icon name={cup ? 'trophy' : 'medal'} size={size} color={cup ? metalColors[cup] : colors.opponent} />
  );
}
