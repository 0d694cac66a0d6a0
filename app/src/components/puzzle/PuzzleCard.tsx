import type { ReactNode } from 'react';

export function PuzzleCard(): ReactNode {
  return null;
}
