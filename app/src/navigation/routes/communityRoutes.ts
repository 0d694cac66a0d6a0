import { DiscussionScreen } from '../../screens/discussion/DiscussionScreen';
import { NewReplyScreen } from '../../screens/discussion/NewReplyScreen';
import { NewThreadScreen } from '../../screens/discussion/NewThreadScreen';
import { PostScreen } from '../../screens/discussion/PostScreen';
import { WriteReviewScreen } from '../../screens/discussion/WriteReviewScreen';
import { ArtistTierListScreen } from '../../screens/lists/ArtistTierListScreen';
import { EditListScreen } from '../../screens/lists/EditListScreen';
import { ListScreen } from '../../screens/lists/ListScreen';
import { NewListScreen } from '../../screens/lists/NewListScreen';
import { UserListsScreen } from '../../screens/lists/UserListsScreen';
import { TasteScreen } from '../../screens/taste/TasteScreen';

export const communityRoutes = {
  Discussion: { screen: DiscussionScreen, linking: 'albums/:id/discussion' },
  WriteReview: { screen: WriteReviewScreen, linking: 'albums/:id/review' },
  NewThread: { screen: NewThreadScreen, linking: 'albums/:id/new-thread' },
  Post: { screen: PostScreen, linking: 'posts/:id' },
  NewReply: { screen: NewReplyScreen, linking: 'posts/:rootId/reply/:targetId' },
  Taste: { screen: TasteScreen, linking: 'people/:id/taste' },
  UserLists: { screen: UserListsScreen, linking: 'people/:id/lists' },
  List: { screen: ListScreen, linking: 'lists/:id' },
  EditList: { screen: EditListScreen, linking: 'lists/:id/edit' },
  NewList: { screen: NewListScreen, linking: 'new-list/:kind(ranked|tier)' },
  ArtistTierList: { screen: ArtistTierListScreen, linking: 'artists/:id/tier-list' },
};
