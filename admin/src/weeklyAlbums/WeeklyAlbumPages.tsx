import { weekDate, type WeeklyAlbum, weeklyAlbumValues } from '@runback/core/api/console';
import { toIsoDate } from '@runback/core/releaseDate';
import type { ReactElement } from 'react';
import { Create, DataTable, DateInput, DeleteWithConfirmButton, TextInput } from 'react-admin';
import { AlbumInput } from '../components/AlbumInput';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';
import { EditorForm } from '../components/EditorForm';
import { validateWith } from '../components/validateWith';

export function WeeklyAlbumList(): ReactElement {
  return (
    <CursorList>
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="id" label="Week of" disableSort />
        <DataTable.Col<WeeklyAlbum> label="Album" render={({ album }) => <AlbumSummary album={album} />} />
        <DataTable.Col source="note" disableSort />
        <DataTable.Col label="Actions" align="right">
          <DeleteWithConfirmButton
            label="Remove"
            confirmTitle="Remove this pick?"
            confirmContent="Discover shows the pick before it instead."
          />
        </DataTable.Col>
      </DataTable>
    </CursorList>
  );
}

export function WeeklyAlbumCreate(): ReactElement {
  return (
    <Create title="Pick the album of the week" redirect="list">
      <EditorForm defaultValues={{ date: toIsoDate(new Date()) }}>
        <DateInput
          source="date"
          label="Week"
          helperText="Any day of the week, which starts on Monday (UTC). This replaces an earlier pick for it."
          validate={validateWith(weekDate)}
        />
        <AlbumInput source="albumId" helperText="An album that is coming soon appears once it is released." />
        <TextInput
          source="note"
          multiline
          helperText="Optional. Listeners see it under the album."
          validate={validateWith(weeklyAlbumValues.shape.note)}
        />
      </EditorForm>
    </Create>
  );
}
