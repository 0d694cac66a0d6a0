import { DailyPuzzleScreen } from '../../screens/puzzle/DailyPuzzleScreen';
import { UnlimitedPuzzleScreen } from '../../screens/puzzle/UnlimitedPuzzleScreen';

export const puzzleRoutes = {
  DailyPuzzle: { screen: DailyPuzzleScreen, linking: 'puzzle' },
  UnlimitedPuzzle: { screen: UnlimitedPuzzleScreen, linking: 'puzzle/unlimited' },
};
