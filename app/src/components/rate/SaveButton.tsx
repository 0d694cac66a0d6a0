/** Saves the rating, or explains what is missing. Offline it leaves the draft as it is. */
import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { isReadyToSave, tally } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { useSaveRating } from '../../hooks/useSaveRating';
import { showToast } from '../../services/toasts';
import { Button, FieldError, MenuSheet } from '../ui';

interface SaveButtonProps {
  album: Album;
  editorState: RatingEditorState;
  onSaved: (result: SaveResult) => void;
  onShowTrack: (index: number) => void;
}

export function SaveButton({
  album,
  editorState: { rows, editor, hasChanges },
  onSaved,
  onShowTrack,
}: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveMutation = useSaveRating(album, onSaved);
  const untouchedSheet = useDisclosure();

  const counts = tally(rows.map(({ value }) => value));
  const untouchedIds = rows.filter(({ value }) => value === undefined).map(({ trackId }) => trackId);
  const isAllNotApplicable = counts.notApplicable === rows.length;

  function keepDraft(): void {
    showToast(t('rate.savedAsDraft'));
    navigation.goBack();
  }

  if (!isOnline)
    return <Button size="large" label={t('rate.saveDraft')} isDisabled={!hasChanges} onPress={keepDraft} />;
  return (
    <>
      <FieldError message={isAllNotApplicable && t('rate.allNotApplicable')} />
      <Button
        size="large"
        label={t(album.duels.length > 0 ? 'rate.saveAndLock' : 'rate.save')}
        isDisabled={isAllNotApplicable}
        isLoading={saveMutation.isPending}
        onPress={isReadyToSave(counts) ? saveMutation.mutate : untouchedSheet.onOpen}
      />
      <MenuSheet
        {...untouchedSheet}
        title={t('rate.untouchedTitle', { count: counts.untouched })}
        items={[
          {
            icon: 'arrow-forward',
            label: t('rate.goToFirst'),
            onSelect: () => onShowTrack(rows.findIndex(({ value }) => value === undefined)),
          },
          counts.scored > 0 && {
            icon: 'remove-circle-outline',
            label: t('rate.markRest'),
            detail: t('rate.markRestDetail'),
            onSelect: () => editor.markNotApplicable(untouchedIds),
          },
        ]}
      />
    </>
  );
}
