import { artistValues } from '@runback/core/api/console';
import type { ReactElement } from 'react';
import { Create, DataTable, Edit, SearchInput, TextInput } from 'react-admin';
import { CursorList } from '../components/CursorList';
import { EditorForm } from '../components/EditorForm';
import { validateWith } from '../components/validateWith';

export function ArtistList(): ReactElement {
  return (
    <CursorList filters={[<SearchInput key="q" source="q" alwaysOn />]}>
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="name" disableSort />
        <DataTable.Col source="mbid" label="MusicBrainz ID" disableSort />
        <DataTable.NumberCol source="albumCount" label="Albums" disableSort />
      </DataTable>
    </CursorList>
  );
}

function ArtistForm(): ReactElement {
  return (
    <EditorForm>
      <TextInput source="name" validate={validateWith(artistValues.shape.name)} />
      <TextInput
        source="mbid"
        label="MusicBrainz ID"
        helperText="Optional. With it, the import files this artist's new albums here."
        validate={validateWith(artistValues.shape.mbid)}
      />
    </EditorForm>
  );
}

export function ArtistCreate(): ReactElement {
  return (
    <Create title="Add an artist" redirect="list">
      <ArtistForm />
    </Create>
  );
}

export function ArtistEdit(): ReactElement {
  return (
    <Edit title="Edit artist" mutationMode="pessimistic">
      <ArtistForm />
    </Edit>
  );
}
