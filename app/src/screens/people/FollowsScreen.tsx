import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FOLLOW_SIDES, type FollowSide, listFollows } from '@runback/core/api/people';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowButton } from '../../components/person/FollowButton';
import { PersonRow } from '../../components/person/PersonRow';
import { EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getDisplayName } from '../../utils/displayName';

export function FollowsScreen({ route }: StaticScreenProps<{ id: string; side: FollowSide }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [side, setSide] = useState(route.params.side);
  const pages = usePagedQuery(listFollows, { params: { id }, query: { side } });
  const inviteAction =
    id === userId ? { label: t('invite.title'), onPress: () => navigation.navigate('Invite') } : undefined;

  return (
    <Screen
      title={t('people.title')}
      toolbar={
        <SegmentedControl
          values={FOLLOW_SIDES}
          selectedValue={side}
          getLabel={(value) => t(`people.${value}`)}
          onSelect={setSide}
        />
      }
    >
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={(person) => person.id}
        renderItem={(person) => (
          <PersonRow
            person={person}
            action={
              person.id !== userId && (
                <FollowButton targetType="user" {...person} name={getDisplayName(person)} />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('people.emptyTitle')}
            message={t(`people.empty.${side}`)}
            action={inviteAction}
          />
        }
      />
    </Screen>
  );
}
