import type { ReactNode } from 'react';

export function ShareDuelButton(_props: { duelId: string }): ReactNode {
  return null;
}
