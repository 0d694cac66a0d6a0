import { AcceptInviteScreen } from '../../screens/people/AcceptInviteScreen';
import { FollowsScreen } from '../../screens/people/FollowsScreen';
import { InviteScreen } from '../../screens/people/InviteScreen';
import { PersonScreen } from '../../screens/people/PersonScreen';

export const peopleRoutes = {
  Person: { screen: PersonScreen, linking: 'people/:id' },
  Follows: { screen: FollowsScreen, linking: 'people/:id/follows/:side(followers|following)' },
  Invite: { screen: InviteScreen, linking: 'invite' },
  AcceptInvite: { screen: AcceptInviteScreen, linking: 'invite/:code' },
};
