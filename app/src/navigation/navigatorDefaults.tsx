import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenErrorBoundary } from '../components/ui/ScreenErrorBoundary';

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Every screen draws its own header through `Screen`, and has its own error boundary. */
export const navigatorDefaults = {
  screenOptions: { headerShown: false, title: 'Runback' },
  screenLayout: renderScreenLayout,
};
