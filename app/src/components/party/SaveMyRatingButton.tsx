import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { isReadyToSave, tally } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { useSaveRating } from '../../hooks/useSaveRating';
import { Button } from '../ui';

interface SaveMyRatingButtonProps {
  album: Album;
  editorState: RatingEditorState;
  onSaved: (result: SaveResult) => void;
}

/** Saves a complete draft. An incomplete one opens in the Rate screen. */
export function SaveMyRatingButton({
  album,
  editorState: { rows, hasChanges },
  onSaved,
}: SaveMyRatingButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMutation = useSaveRating(album, onSaved);
  const locksDuel = album.duels.length > 0;

  if (!isReadyToSave(tally(rows.map(({ value }) => value)))) {
    return (
      <Button
        size="large"
        label={t('party.summary.finish')}
        onPress={() => navigation.navigate('Rate', { id: album.id })}
      />
    );
  }
  if (!hasChanges && !locksDuel)
    return <Button size="large" label={t('common.done')} onPress={() => navigation.goBack()} />;
  return (
    <Button
      size="large"
      label={t(locksDuel ? 'rate.saveAndLock' : 'party.summary.save')}
      requiresNetwork
      isLoading={saveMutation.isPending}
      onPress={saveMutation.mutate}
    />
  );
}
