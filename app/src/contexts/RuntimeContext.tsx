/** Provides the platform services and the session manager. */
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import type { AppServices } from '../services/appServices';
import type { Runtime, RuntimeLoader } from '../services/runtime';

const RuntimeContext = createContext<Runtime | null>(null);

/** Suspends until start-up has finished. */
export function RuntimeProvider({
  loader,
  children,
}: PropsWithChildren<{ loader: RuntimeLoader }>): ReactNode {
  return <RuntimeContext value={use(loader.loadRuntime())}>{children}</RuntimeContext>;
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
