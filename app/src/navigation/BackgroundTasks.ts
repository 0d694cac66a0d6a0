/** Runs the hooks that belong to the signed-in session and not to one screen. */
import { showStreakFeedback } from '../components/league/StreakFeedback';
import { useDailyVisit } from '../hooks/background/useDailyVisit';
import { useDraftSync } from '../hooks/background/useDraftSync';
import { usePendingLink } from '../hooks/background/usePendingLink';
import { usePushEvents } from '../hooks/background/usePushEvents';
import { useSealedAlbumEviction } from '../hooks/background/useSealedAlbumEviction';

export function BackgroundTasks(): null {
  useDailyVisit(showStreakFeedback);
  useDraftSync();
  usePushEvents();
  usePendingLink();
  useSealedAlbumEviction();
  return null;
}
