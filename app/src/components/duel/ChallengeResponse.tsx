import { acceptDuel, declineDuel } from '@runback/core/api/duels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePushPermission } from '../../hooks/usePushPermission';
import { Button, Confirmation, Row } from '../ui';

/** The opponent declines and the challenger withdraws through the same route. Place it in a `Row`. */
export function CancelDuelButton({
  duelId,
  action,
}: {
  duelId: string;
  action: 'decline' | 'withdraw';
}): ReactNode {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const declineMutation = useApiMutation(declineDuel);
  const label = t(`duels.${action}.label`);
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={label}
        requiresNetwork
        isLoading={declineMutation.isPending}
        onPress={confirmation.onOpen}
      />
      <Confirmation
        {...confirmation}
        title={t(`duels.${action}.title`)}
        message={t('duels.cancelMessage')}
        confirmLabel={label}
        onConfirm={() => declineMutation.mutate({ params: { id: duelId } })}
      />
    </>
  );
}

export function ChallengeResponse({
  duelId,
  onAccepted,
}: {
  duelId: string;
  onAccepted?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { enablePush } = usePushPermission();
  const acceptMutation = useApiMutation(acceptDuel, {
    onSuccess() {
      enablePush();
      onAccepted?.();
    },
  });
  return (
    <Row gap="sm">
      <CancelDuelButton duelId={duelId} action="decline" />
      <Button
        fill
        label={t('duels.accept')}
        requiresNetwork
        isLoading={acceptMutation.isPending}
        onPress={() => acceptMutation.mutate({ params: { id: duelId } })}
      />
    </Row>
  );
}
