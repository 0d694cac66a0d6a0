import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';

export function ShareRatingButton(_props: { album: Album; size?: 'medium' | 'large' }): ReactNode {
  return null;
}
