import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChallengeForm } from '../../components/duel/ChallengeForm';
import { FriendPicker } from '../../components/duel/FriendPicker';
import { Screen } from '../../components/ui';

export function NewDuelScreen({
  route,
}: StaticScreenProps<{ opponentId?: string; albumId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const [opponentId, setOpponentId] = useState(route.params?.opponentId);
  const [albumId, setAlbumId] = useState(route.params?.albumId);
  return (
    <Screen title={t('duels.new')}>
      {opponentId ? (
        <ChallengeForm
          opponentId={opponentId}
          albumId={albumId}
          onChangeAlbum={setAlbumId}
          onClearOpponent={() => setOpponentId(undefined)}
        />
      ) : (
        <FriendPicker albumId={albumId} onSelect={setOpponentId} />
      )}
    </Screen>
  );
}
