/** The footer buttons of a duel without a visible result. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { type Duel, lockInDuel } from '@runback/core/api/duels';
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getDuelPhase } from '../../utils/duelText';
import { Button, Row } from '../ui';
import { CancelDuelButton, ChallengeResponse } from './ChallengeResponse';

function EntryActions({ duel: { id, savedScore }, albumId }: { duel: Duel; albumId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockInMutation = useApiMutation(lockInDuel);

  function openRateScreen(): void {
    navigation.navigate('Rate', { id: albumId });
  }

  if (savedScore === null)
    return <Button size="large" label={t('duels.rateAlbum')} onPress={openRateScreen} />;
  return (
    <Row gap="sm">
      <Button fill size="large" variant="secondary" label={t('duels.rateAgain')} onPress={openRateScreen} />
      <Button
        fill
        size="large"
        icon="lock-closed"
        label={t('duels.lockIn', { score: formatScore(savedScore) })}
        requiresNetwork
        isLoading={lockInMutation.isPending}
        onPress={() => lockInMutation.mutate({ params: { id } })}
      />
    </Row>
  );
}

export function DuelActions({ duel }: { duel: Duel }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, album, rival } = duel;

  switch (getDuelPhase(duel)) {
    case 'received':
      return <ChallengeResponse duelId={id} />;
    case 'sent':
      return (
        <Row>
          <CancelDuelButton duelId={id} action="withdraw" />
        </Row>
      );
    case 'myMove':
      return album && <EntryActions duel={duel} albumId={album.id} />;
    case 'lockedIn':
    case 'settled':
      return (
        album && (
          <Button
            variant="secondary"
            label={t('duels.openAlbum')}
            onPress={() => navigation.navigate('Album', { id: album.id })}
          />
        )
      );
    case 'declined':
    case 'withdrawn':
    case 'timedOut':
      return (
        rival && (
          <Button
            size="large"
            icon="flash"
            label={t('duels.challengeAgain')}
            onPress={() => navigation.dispatch(StackActions.replace('NewDuel', { opponentId: rival.id }))}
          />
        )
      );
    case 'calledOff':
      return null;
  }
}
