/** Edits a track's private note. The text is written to the draft while typing and on close. */
import { MAX_NOTE_LENGTH } from '@runback/core/score';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { countCharacters, removeUnstorableCharacters } from '../../utils/formatText';
import { Button, Sheet, type SheetControls, TextField } from '../ui';

const AUTOSAVE_DELAY_MS = 1500;

interface NoteSheetProps extends SheetControls {
  title: string;
  note: string;
  onChange: (note: string) => void;
}

export function NoteSheet({ title, note, isOpen, onClose, onChange }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(note);
  const saveNote = useDebouncedCallback(onChange, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_DELAY_MS,
    flushOnExit: true,
  });
  const length = countCharacters(text);
  const isTooLong = length > MAX_NOTE_LENGTH;

  function handleChangeText(newText: string): void {
    setText(newText);
    // The server rejects a whole sync batch that holds an invalid note, so none may enter the queue.
    if (countCharacters(newText) <= MAX_NOTE_LENGTH) saveNote(removeUnstorableCharacters(newText).trim());
  }

  function handleClose(): void {
    if (isTooLong) return;
    saveNote.flush();
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={handleClose}>
      <TextField
        label={t('rate.noteField')}
        hint={t('rate.noteHint', { length, limit: MAX_NOTE_LENGTH })}
        error={isTooLong && t('rate.noteTooLong', { count: length - MAX_NOTE_LENGTH })}
        value={text}
        onChangeText={handleChangeText}
        multiline
        autoFocus
      />
      <Button label={t('common.done')} isDisabled={isTooLong} onPress={handleClose} />
    </Sheet>
  );
}
