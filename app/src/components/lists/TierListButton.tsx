import type { ArtistCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';

export function TierListButton(_props: { artist: ArtistCard }): ReactNode {
  return null;
}
