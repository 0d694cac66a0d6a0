import type { ReactElement } from 'react';
import {
  Create,
  DateTimeInput,
  Edit,
  required,
  SaveButton,
  SimpleForm,
  TextInput,
  Toolbar,
} from 'react-admin';
import { AlbumInput } from '../components/AlbumInput';

const SAVE_TOOLBAR = (
  <Toolbar>
    <SaveButton />
  </Toolbar>
);

function ScheduleInputs(): ReactElement {
  return (
    <>
      <DateTimeInput
        source="startsAt"
        label="Start"
        helperText="In your own time zone."
        validate={required()}
      />
      <TextInput
        source="hostHandle"
        label="Host's handle"
        helperText="The host steps through the tracks in the app. Leave it empty to host it yourself."
      />
    </>
  );
}

export function ReleasePartyCreate(): ReactElement {
  return (
    <Create title="Schedule a release party" redirect="list">
      <SimpleForm>
        <AlbumInput
          source="albumId"
          helperText="An announced album must be released before the party can start."
        />
        <ScheduleInputs />
      </SimpleForm>
    </Create>
  );
}

export function ReleasePartyEdit(): ReactElement {
  return (
    <Edit mutationMode="pessimistic">
      <SimpleForm toolbar={SAVE_TOOLBAR}>
        <ScheduleInputs />
      </SimpleForm>
    </Edit>
  );
}
