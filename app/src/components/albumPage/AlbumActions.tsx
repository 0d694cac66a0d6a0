/** The album page's main buttons, with notices about an unsaved draft or a waiting duel. */
import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft } from '../../hooks/useDrafts';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { formatDraftProgress } from '../../utils/formatTally';
import { NotifyButton } from '../discover/NotifyButton';
import { DiscussButton } from '../discussion/DiscussButton';
import { ShareRatingButton } from '../share/ShareRatingButton';
import { Button, Column, Notice, Row } from '../ui';

function RateButton({ album, hasDraft }: { album: Album; hasDraft: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, bar, myRating } = album;

  function openRateScreen(): void {
    // An existing draft stays editable without quota. Only its Save opens the Paywall.
    if (bar === 'pro_required' || (bar === 'quota_exceeded' && !hasDraft))
      navigation.navigate('Paywall', { reason: bar });
    else navigation.navigate('Rate', { id });
  }

  if (bar === 'pro_required')
    return <Button fill icon="lock-closed" label={t('album.unlock')} onPress={openRateScreen} />;
  if (hasDraft) return <Button fill label={t('common.continue')} onPress={openRateScreen} />;
  return (
    <Button
      fill
      label={t(myRating ? 'album.editRating' : 'album.rate')}
      isDisabled={album.tracks.length === 0}
      onPress={openRateScreen}
    />
  );
}

export function AlbumActions({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraft(album.id);

  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.buttons}>
        {album.status !== 'announced' && <RateButton album={album} hasDraft={Boolean(draft?.hasChanges)} />}
        {album.status === 'announced' && <NotifyButton album={album} />}
        <ShareRatingButton album={album} />
        <DiscussButton album={album} />
      </Row>
      {album.bar === 'not_released' && <Notice icon="calendar-outline" message={t('album.notReleased')} />}
      {album.bar === 'pro_required' && (
        <Notice
          icon="lock-closed"
          iconColor={colors.gold}
          message={t(album.myRating ? 'album.vaultReadOnly' : 'album.vaultLocked')}
        />
      )}
      {draft?.hasChanges && (
        <Notice
          icon="create-outline"
          message={t('album.draftNotice', { progress: formatDraftProgress(draft.counts) })}
        />
      )}
      {album.duels.map(({ id, rival }) => (
        <Notice
          key={id}
          icon="flash"
          iconColor={colors.opponent}
          message={t('album.duelNotice', { name: getDisplayName(rival) })}
          action={{ label: t('album.openDuel'), onPress: () => navigation.navigate('Duel', { id }) }}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
