import { inviteToParty, type Party } from '@runback/core/api/parties';
import { listFriends } from '@runback/core/api/people';
import type { Person } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { JoinCodeCard } from '../invite/JoinCodeCard';
import { PersonRow } from '../person/PersonRow';
import { Button, Column, PagedList, Pill, Section, Text } from '../ui';

/** The party's code, above the friends who can be invited directly. */
export function PartyInviteList({
  party,
  invite,
}: {
  party: Party;
  invite: NonNullable<Party['invite']>;
}): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listFriends, { query: {} }, ALWAYS_STALE);
  const inviteMutation = useApiMutation(inviteToParty);

  function renderAction(friend: Person): ReactNode {
    if (invite.memberIds.includes(friend.id)) return <Pill icon="checkmark" label={t('party.invite.sent')} />;
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('party.invite.send')}
        accessibilityLabel={t('party.invite.sendTo', { name: getDisplayName(friend) })}
        requiresNetwork
        isLoading={inviteMutation.isPending && inviteMutation.variables.params.userId === friend.id}
        onPress={() => inviteMutation.mutate({ params: { id: party.id, userId: friend.id } })}
      />
    );
  }

  return (
    <PagedList
      pages={pages}
      items={pages.items}
      getKey={({ id }) => id}
      header={
        <Column gap="lg">
          <Text color={colors.textSecondary} align="center">
            {t('party.invite.message')}
          </Text>
          <JoinCodeCard
            code={invite.code}
            url={invite.url}
            shareMessage={t('party.invite.shareMessage', { album: party.album.title })}
          />
          <Section title={t('party.invite.friends')} />
        </Column>
      }
      renderItem={(friend) => <PersonRow person={friend} action={renderAction(friend)} />}
      empty={<Text variant="caption">{t('party.invite.noFriends')}</Text>}
    />
  );
}
