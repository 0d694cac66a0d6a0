/** The content of a profile, mine or another user's. */
import type { Profile } from '@runback/core/api/people';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { ListsPreview } from '../lists/ListsPreview';
import { TastePreview } from '../taste/TastePreview';
import { CabinetPreview } from '../trophy/CabinetPreview';
import { PageSkeleton, QueryScrollView } from '../ui';
import { MyProfileLinks } from './MyProfileLinks';
import { ProfileHeader } from './ProfileHeader';
import { RecentRatings } from './RecentRatings';
import { RelationshipActions } from './RelationshipActions';

export function ProfileBody({ query }: { query: UseQueryResult<Profile> }): ReactNode {
  const { userId } = useAccount();
  return (
    <QueryScrollView query={query} skeleton={<PageSkeleton />}>
      {(profile) => (
        <>
          <ProfileHeader profile={profile} />
          {profile.person.id === userId ? <MyProfileLinks /> : <RelationshipActions profile={profile} />}
          {!profile.isBlocked && (
            <>
              <CabinetPreview userId={profile.person.id} />
              <TastePreview userId={profile.person.id} />
              <ListsPreview userId={profile.person.id} />
              <RecentRatings userId={profile.person.id} />
            </>
          )}
        </>
      )}
    </QueryScrollView>
  );
}
