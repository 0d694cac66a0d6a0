import type { ArtistCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { FollowButton } from '../person/FollowButton';
import { ListRow } from '../ui';
import { Cover } from './Cover';

export function ArtistRow({ artist, onPress }: { artist: ArtistCard; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      title={artist.name}
      leading={<Cover path={artist.coverUrl} size={48} isRound />}
      action={<FollowButton targetType="artist" {...artist} />}
      onPress={onPress}
    />
  );
}
