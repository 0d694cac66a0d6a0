import type { ReactNode } from 'react';

export function LivePartyBanner(): ReactNode {
  return null;
}
