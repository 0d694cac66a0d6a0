import { useNavigation } from '@react-navigation/native';
import { listFriends } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PersonRow } from '../person/PersonRow';
import { Chevron, PagedList, Section, TextButton } from '../ui';
import { NoFriends } from './NoFriends';

interface FriendPickerProps {
  /** Marks the friends who have already rated this album. */
  albumId: string | undefined;
  onSelect: (friendId: string) => void;
}

export function FriendPicker({ albumId, onSelect }: FriendPickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = usePagedQuery(listFriends, { query: { albumId } }, ALWAYS_STALE);
  return (
    <PagedList
      pages={pages}
      items={pages.items}
      getKey={({ id }) => id}
      header={
        pages.items.length > 0 && (
          <Section
            title={t('duels.pickFriend')}
            accessory={<TextButton label={t('invite.title')} onPress={() => navigation.navigate('Invite')} />}
          />
        )
      }
      renderItem={(friend) => (
        <PersonRow
          person={friend}
          detail={friend.hasRated ? t('duels.hasRated') : undefined}
          trailing={<Chevron />}
          onPress={() => onSelect(friend.id)}
        />
      )}
      empty={<NoFriends />}
    />
  );
}
