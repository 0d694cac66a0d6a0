import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';

export function DiscussButton(_props: { album: Album }): ReactNode {
  return null;
}
