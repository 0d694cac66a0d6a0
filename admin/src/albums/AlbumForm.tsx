import { Alert, Stack } from '@mui/material';
import { type AlbumDetails, type AlbumValues, albumValues } from '@runback/core/api/console';
import type { ReactElement } from 'react';
import {
  AutocompleteArrayInput,
  BooleanInput,
  Create,
  Edit,
  Loading,
  ReferenceArrayInput,
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { EditorForm } from '../components/EditorForm';
import { MediaInput } from '../components/MediaInput';
import { validateWith } from '../components/validateWith';
import { FIELD_LABELS, STATUS_CHOICES, TYPE_CHOICES } from './albumLabels';
import { TracksInput } from './TracksInput';

const { shape } = albumValues;

const STATUS_HINTS: Record<AlbumValues['status'], string> = {
  released: 'Everyone can rate it.',
  announced: 'Released on its full date, once it has tracks.',
  vault: 'An unreleased album or era, for Pro members.',
};

function AlbumInputs(): ReactElement {
  const status = useWatch<AlbumValues, 'status'>({ name: 'status' });
  return (
    <>
      <MediaInput source="coverUrl" kind="image" />
      <TextInput source="title" label={FIELD_LABELS.title} validate={validateWith(shape.title)} />
      <ReferenceArrayInput source="artistIds" reference="artists">
        <AutocompleteArrayInput label={FIELD_LABELS.artistIds} validate={validateWith(shape.artistIds)} />
      </ReferenceArrayInput>
      <Stack direction="row" sx={{ width: '100%', gap: 1, mb: 1 }}>
        <SelectInput source="type" label={FIELD_LABELS.type} choices={TYPE_CHOICES} validate={required()} />
        <SelectInput
          source="status"
          label={FIELD_LABELS.status}
          choices={STATUS_CHOICES}
          helperText={STATUS_HINTS[status]}
          validate={required()}
        />
        <TextInput
          source="releaseDate"
          label={FIELD_LABELS.releaseDate}
          helperText="YYYY, YYYY-MM or YYYY-MM-DD"
          validate={validateWith(shape.releaseDate)}
        />
      </Stack>
      {status === 'announced' && <BooleanInput source="isListed" label={FIELD_LABELS.isListed} />}
      <TracksInput />
    </>
  );
}

export function AlbumCreate({ status }: Pick<AlbumValues, 'status'>): ReactElement {
  const defaultValues: AlbumValues = {
    title: '',
    artistIds: [],
    type: 'album',
    status,
    releaseDate: null,
    coverUrl: null,
    isListed: true,
    tracks: [],
  };
  return (
    <Create title="Add an album" redirect="list">
      <EditorForm defaultValues={defaultValues}>
        <AlbumInputs />
      </EditorForm>
    </Create>
  );
}

function AlbumEditForm(): ReactElement {
  // Until the details have loaded, react-admin supplies the list's row, which lacks them.
  const editedFields = useRecordContext<AlbumDetails>()?.editedFields;
  if (!editedFields) return <Loading />;

  return (
    <EditorForm>
      {editedFields.length > 0 && (
        <Alert severity="info" sx={{ mb: 1 }}>
          Set by an editor, so the import leaves them alone:{' '}
          {editedFields.map((field) => FIELD_LABELS[field]).join(', ')}
        </Alert>
      )}
      <AlbumInputs />
    </EditorForm>
  );
}

export function AlbumEdit(): ReactElement {
  // A refetch resets the form, and closing the file dialog refocuses the window.
  return (
    <Edit title="Edit album" mutationMode="pessimistic" queryOptions={{ refetchOnWindowFocus: false }}>
      <AlbumEditForm />
    </Edit>
  );
}
