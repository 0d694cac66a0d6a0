/** The screen around an open party, with its Invite and Leave actions. */
import { useNavigation } from '@react-navigation/native';
import { leaveParty, type Party } from '@runback/core/api/parties';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Confirmation, IconButton, Screen } from '../ui';

interface PartyFrameProps extends PropsWithChildren {
  party: Party;
  isHost: boolean;
  /** Displayed to the host only. */
  hostControls: ReactNode;
}

export function PartyFrame({ party, isHost, hostControls, children }: PartyFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const leaveDialog = useDisclosure();
  const leaveMutation = useApiMutation(leaveParty, { onSuccess: () => navigation.goBack() });
  const params = { id: party.id };

  const actions = (
    <>
      {party.invite && (
        <IconButton
          icon="person-add-outline"
          label={t('party.invite.title')}
          onPress={() => navigation.navigate('PartyInvite', params)}
        />
      )}
      {!isHost && (
        <IconButton
          icon="exit-outline"
          label={t('party.leave.button')}
          isDisabled={!isOnline || leaveMutation.isPending}
          onPress={leaveDialog.onOpen}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t(party.isRelease ? 'party.releaseTitle' : 'party.title')}
      actions={actions}
      footer={isHost && hostControls}
    >
      {children}
      <Confirmation
        {...leaveDialog}
        title={t('party.leave.title')}
        message={t('party.leave.message')}
        confirmLabel={t('party.leave.button')}
        onConfirm={() => leaveMutation.mutate({ params })}
      />
    </Screen>
  );
}
