import type { ReactNode } from 'react';

export function VaultCard(): ReactNode {
  return null;
}
