import { ShareDuelScreen } from '../../screens/share/ShareDuelScreen';
import { ShareRatingScreen } from '../../screens/share/ShareRatingScreen';

export const shareRoutes = {
  ShareRating: { screen: ShareRatingScreen, linking: 'albums/:id/share' },
  ShareDuel: { screen: ShareDuelScreen, linking: 'duels/:id/share' },
};
