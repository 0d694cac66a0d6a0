import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { Text, type TextProps } from '../ui';

/** An album's title above its artists. The text props apply to the title. */
export function AlbumHeading({
  album: { title, artistCredit },
  ...titleProps
}: TextProps & { album: AlbumCard }): ReactNode {
  return (
    <>
      <Text {...titleProps}>{title}</Text>
      <Text variant="caption" numberOfLines={1}>
        {artistCredit}
      </Text>
    </>
  );
}
