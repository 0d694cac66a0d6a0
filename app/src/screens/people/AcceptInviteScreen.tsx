import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { acceptInvite, getInvite } from '@runback/core/api/people';
import type { Reply } from '@runback/core/api/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonView } from '../../components/person/PersonView';
import { Button, Column, Intro, PageSkeleton, QueryScrollView, Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { usePushPermission } from '../../hooks/usePushPermission';
import { getDisplayName } from '../../utils/displayName';

function InviteDetails({ code, person, isFriend }: Reply<typeof getInvite> & { code: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { enablePush } = usePushPermission();
  const acceptMutation = useApiMutation(acceptInvite, { onSuccess: () => enablePush() });
  const name = getDisplayName(person);
  const friendStatus = isFriend ? 'accepted' : 'open';
  const status = person.id === userId ? 'own' : friendStatus;

  return (
    <Column fill gap="gutter" justify="center">
      <PersonView person={person} isStacked avatarSize={96} nameVariant="heading" />
      <Intro
        align="center"
        title={t(`invite.${status}.title`)}
        message={t(`invite.${status}.message`, { name })}
      />
      {status === 'open' && (
        <Button
          size="large"
          label={t('invite.accept')}
          requiresNetwork
          isLoading={acceptMutation.isPending}
          onPress={() => acceptMutation.mutate({ params: { code } })}
        />
      )}
      {status === 'accepted' && (
        <Button
          size="large"
          icon="flash"
          label={t('invite.startDuel')}
          onPress={() => navigation.dispatch(StackActions.replace('NewDuel', { opponentId: person.id }))}
        />
      )}
    </Column>
  );
}

export function AcceptInviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { code } = route.params;
  const { t } = useTranslation();
  const inviteQuery = useApiQuery(getInvite, { params: { code } }, ALWAYS_STALE);
  return (
    <Screen title={t('invite.acceptTitle')}>
      <QueryScrollView query={inviteQuery} skeleton={<PageSkeleton />}>
        {(invite) => <InviteDetails {...invite} code={code} />}
      </QueryScrollView>
    </Screen>
  );
}
