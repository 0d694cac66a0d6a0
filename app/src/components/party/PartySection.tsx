import type { ReactNode } from 'react';

export function PartySection(): ReactNode {
  return null;
}
