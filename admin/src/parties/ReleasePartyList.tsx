import type { ListedParty } from '@runback/core/api/parties';
import type { PartyState } from '@runback/core/party';
import type { ReactElement } from 'react';
import {
  CreateButton,
  DataTable,
  DateField,
  DeleteWithConfirmButton,
  EditButton,
  TopToolbar,
} from 'react-admin';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';

const STATE_LABELS: Record<PartyState, string> = { lobby: 'Scheduled', live: 'Live', ended: 'Ended' };

const LIST_ACTIONS = (
  <TopToolbar>
    <CreateButton label="Schedule a party" />
  </TopToolbar>
);

function renderRowActions({ album, state }: ListedParty): ReactElement {
  return (
    <>
      {state === 'lobby' && <EditButton />}
      <DeleteWithConfirmButton
        confirmTitle={`Delete the party for ${album.title}?`}
        confirmContent="Its room closes for everyone. They keep their own scores as a draft."
      />
    </>
  );
}

export function ReleasePartyList(): ReactElement {
  return (
    <CursorList actions={LIST_ACTIONS}>
      <DataTable bulkActionButtons={false} rowClick={false}>
        <DataTable.Col<ListedParty> label="Album" render={({ album }) => <AlbumSummary album={album} />} />
        <DataTable.Col label="Start">
          <DateField source="startsAt" showTime options={{ dateStyle: 'medium', timeStyle: 'short' }} />
        </DataTable.Col>
        <DataTable.Col source="hostHandle" label="Host" disableSort />
        <DataTable.Col<ListedParty> label="State" render={({ state }) => STATE_LABELS[state]} />
        <DataTable.NumberCol source="participantCount" label="Joined" disableSort />
        <DataTable.Col<ListedParty> label="Actions" render={renderRowActions} />
      </DataTable>
    </CursorList>
  );
}
