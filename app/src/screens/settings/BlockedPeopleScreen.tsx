import { listBlocked, unblockUser } from '@runback/core/api/people';
import type { Person } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/person/PersonRow';
import { Button, EmptyState, PagedList, Screen } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getDisplayName } from '../../utils/displayName';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listBlocked, { query: {} });
  const unblockMutation = useApiMutation(unblockUser);

  function renderPerson(person: Person): ReactNode {
    return (
      <PersonRow
        person={person}
        action={
          <Button
            size="small"
            variant="secondary"
            label={t('people.unblock')}
            accessibilityLabel={t('blockedPeople.unblockName', { name: getDisplayName(person) })}
            requiresNetwork
            isLoading={unblockMutation.isPending && unblockMutation.variables.params.id === person.id}
            onPress={() => unblockMutation.mutate({ params: { id: person.id } })}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('blockedPeople.title')}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ id }) => id}
        renderItem={renderPerson}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('blockedPeople.emptyTitle')}
            message={t('blockedPeople.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
