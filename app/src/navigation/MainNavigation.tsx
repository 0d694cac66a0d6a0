/** The signed-in stack: the tabs, and every feature's screens above them. */
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { BackgroundTasks } from './BackgroundTasks';
import { MainTabs } from './MainTabs';
import { navigatorDefaults } from './navigatorDefaults';
import { communityRoutes } from './routes/communityRoutes';
import { discoverRoutes } from './routes/discoverRoutes';
import { duelRoutes } from './routes/duelRoutes';
import { partyRoutes } from './routes/partyRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { proRoutes } from './routes/proRoutes';
import { puzzleRoutes } from './routes/puzzleRoutes';
import { ratingRoutes } from './routes/ratingRoutes';
import { seasonRoutes } from './routes/seasonRoutes';
import { shareRoutes } from './routes/shareRoutes';

function renderLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <BackgroundTasks />
    </>
  );
}

const MainStack = createNativeStackNavigator({
  ...navigatorDefaults,
  layout: renderLayout,
  screens: {
    Tabs: MainTabs,
    ...ratingRoutes,
    ...peopleRoutes,
    ...seasonRoutes,
    ...duelRoutes,
    ...shareRoutes,
    ...discoverRoutes,
    ...communityRoutes,
    ...partyRoutes,
    ...puzzleRoutes,
    ...proRoutes,
  },
});

type MainStackType = typeof MainStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends MainStackType {}
}

export const MainNavigation = createStaticNavigation(MainStack);

/** `initialRouteName` puts the tabs below a deep-linked screen, so that it has a back button. */
export const mainLinking = { prefixes: ['runback://'], config: { initialRouteName: 'Tabs' } };
