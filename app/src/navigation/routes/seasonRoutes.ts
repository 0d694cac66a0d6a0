import { CabinetScreen } from '../../screens/seasons/CabinetScreen';
import { CrownsScreen } from '../../screens/seasons/CrownsScreen';
import { FinalTableScreen } from '../../screens/seasons/FinalTableScreen';
import { MySeasonScreen } from '../../screens/seasons/MySeasonScreen';
import { PastSeasonsScreen } from '../../screens/seasons/PastSeasonsScreen';
import { StreaksScreen } from '../../screens/seasons/StreaksScreen';

export const seasonRoutes = {
  PastSeasons: { screen: PastSeasonsScreen, linking: 'seasons' },
  FinalTable: { screen: FinalTableScreen, linking: { path: 'seasons/:season', parse: { season: Number } } },
  MySeason: { screen: MySeasonScreen, linking: { path: 'seasons/:season/me', parse: { season: Number } } },
  Crowns: { screen: CrownsScreen, linking: 'crowns' },
  Streaks: { screen: StreaksScreen, linking: 'streaks' },
  Cabinet: { screen: CabinetScreen, linking: 'people/:id/trophies' },
};
