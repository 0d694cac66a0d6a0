import { ComingSoonScreen } from '../../screens/discover/ComingSoonScreen';
import { FollowArtistsScreen } from '../../screens/discover/FollowArtistsScreen';
import { NewReleasesScreen } from '../../screens/discover/NewReleasesScreen';

export const discoverRoutes = {
  ComingSoon: { screen: ComingSoonScreen, linking: 'coming-soon' },
  FollowArtists: { screen: FollowArtistsScreen, linking: 'follow-artists' },
  NewReleases: { screen: NewReleasesScreen, linking: 'new-releases' },
};
