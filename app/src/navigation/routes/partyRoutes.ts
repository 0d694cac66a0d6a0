import { JoinPartyScreen } from '../../screens/party/JoinPartyScreen';
import { PartyCodeScreen } from '../../screens/party/PartyCodeScreen';
import { PartyInviteScreen } from '../../screens/party/PartyInviteScreen';
import { PartyScreen } from '../../screens/party/PartyScreen';

export const partyRoutes = {
  // On iOS a full-screen back swipe would compete with the slider.
  Party: { screen: PartyScreen, linking: 'parties/:id', options: { fullScreenGestureEnabled: false } },
  PartyInvite: { screen: PartyInviteScreen, linking: 'parties/:id/invite' },
  PartyCode: { screen: PartyCodeScreen, linking: 'join' },
  JoinParty: { screen: JoinPartyScreen, linking: 'join/:code' },
};
