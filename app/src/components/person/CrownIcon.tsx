import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { metalColors } from '../../theme';

export function CrownIcon({ metal, size = 16 }: { metal: 'gold' | 'silver'; size?: number }): ReactNode {
  const { t } = useTranslation();
  const color = metalColors[metal];
  return (
    <View accessible role="img" aria-label={t(`people.crown.${metal}`)}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M2 7l5.5 4.5L12 4l4.5 7.5L22 7l-2 12H4z"
          fill={color}
          stroke={color}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
