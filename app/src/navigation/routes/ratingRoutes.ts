import { AlbumScreen } from '../../screens/catalogue/AlbumScreen';
import { ArtistScreen } from '../../screens/catalogue/ArtistScreen';
import { ComparisonScreen } from '../../screens/ratings/ComparisonScreen';
import { ImportExportScreen } from '../../screens/ratings/ImportExportScreen';
import { PersonRatingScreen } from '../../screens/ratings/PersonRatingScreen';
import { RateScreen } from '../../screens/ratings/RateScreen';
import { RatingsScreen } from '../../screens/ratings/RatingsScreen';

export const ratingRoutes = {
  Album: { screen: AlbumScreen, linking: 'albums/:id' },
  Artist: { screen: ArtistScreen, linking: 'artists/:id' },
  // On iOS a full-screen back swipe would compete with the sliders.
  Rate: { screen: RateScreen, linking: 'albums/:id/rate', options: { fullScreenGestureEnabled: false } },
  Ratings: { screen: RatingsScreen, linking: 'people/:id/ratings' },
  PersonRating: { screen: PersonRatingScreen, linking: 'people/:id/ratings/:albumId' },
  Comparison: { screen: ComparisonScreen, linking: 'comparison' },
  ImportExport: { screen: ImportExportScreen, linking: 'import-export' },
};
