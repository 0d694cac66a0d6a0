/** Enters a track's score with the keyboard. */
import type { DraftTrack } from '@runback/core/draft';
import { formatScore, parseScore, type TrackValue } from '@runback/core/score';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RatingEditor } from '../../services/drafts/ratingEditor';
import { getFieldProps } from '../../utils/formFields';
import { Button, Sheet, type SheetControls, TextField } from '../ui';

interface ScoreSheetProps extends SheetControls {
  title: string;
  row: DraftTrack;
  editor: RatingEditor;
}

/** Returns `undefined` for blank or invalid text. */
function parseInput(text: string): TrackValue {
  const result = parseScore(text);
  return result.ok ? result.value : undefined;
}

export function ScoreSheet({ row: { trackId, value }, editor, ...sheetProps }: ScoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { text: typeof value === 'number' ? formatScore(value) : '' },
    validate: ({ text }) => (parseInput(text) === undefined ? { text: t('rate.invalidScore') } : {}),
    onSubmit({ text }) {
      const score = parseInput(text);
      if (typeof score === 'number') editor.setScore(trackId, score);
      else editor.markNotApplicable([trackId]);
      sheetProps.onClose();
    },
  });

  return (
    <Sheet {...sheetProps}>
      <TextField
        {...getFieldProps(form, 'text')}
        label={t('rate.scoreField')}
        hint={t('rate.scoreHint')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Button label={t('rate.setScore')} onPress={form.handleSubmit} />
    </Sheet>
  );
}
