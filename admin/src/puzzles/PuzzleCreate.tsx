import { puzzleDay } from '@runback/core/api/puzzle';
import type { ReactElement } from 'react';
import { Create, DateInput, required, SimpleForm } from 'react-admin';
import { AlbumInput } from '../components/AlbumInput';
import { validateWith } from '../components/validateWith';

export function PuzzleCreate(): ReactElement {
  return (
    <Create title="Choose a day's album" redirect="list">
      <SimpleForm>
        <DateInput
          source="day"
          label="Day (UTC)"
          helperText="This replaces any album that the day has. Today's can change until someone has guessed."
          validate={[required(), validateWith(puzzleDay)]}
        />
        <AlbumInput source="albumId" status="released" helperText="It needs a cover." />
      </SimpleForm>
    </Create>
  );
}
