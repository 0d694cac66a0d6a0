/** Runs the hooks that belong to the signed-in session and not to one screen. */
import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useState } from 'react';
import { showStreakFeedback } from '../components/league/StreakFeedback';
import { useDailyVisit } from '../hooks/background/useDailyVisit';
import { useDraftSync } from '../hooks/background/useDraftSync';
import { usePendingLink } from '../hooks/background/usePendingLink';
import { usePushEvents } from '../hooks/background/usePushEvents';
import { useSealedAlbumEviction } from '../hooks/background/useSealedAlbumEviction';

function RunningTasks(): null {
  useDailyVisit(showStreakFeedback);
  useDraftSync();
  usePushEvents();
  usePendingLink();
  useSealedAlbumEviction();
  return null;
}

/** Waits for the navigator, because a push that launched the app navigates as soon as it is subscribed to. */
export function BackgroundTasks(): ReactNode {
  const container = use(NavigationContainerRefContext);
  const [isReady, setIsReady] = useState(() => container?.isReady());
  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container]);
  return isReady && <RunningTasks />;
}
