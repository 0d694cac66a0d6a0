import { DuelScreen } from '../../screens/duels/DuelScreen';
import { NewDuelScreen } from '../../screens/duels/NewDuelScreen';
import { RivalriesScreen } from '../../screens/duels/RivalriesScreen';

export const duelRoutes = {
  Duel: { screen: DuelScreen, linking: 'duels/:id' },
  NewDuel: { screen: NewDuelScreen, linking: 'new-duel' },
  Rivalries: { screen: RivalriesScreen, linking: 'rivalries' },
};
