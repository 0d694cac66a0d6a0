import type { AlbumRow } from '@runback/core/api/console';
import type { ReactElement } from 'react';
import { DataTable, SearchInput, SelectInput } from 'react-admin';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';
import { STATUS_CHOICES, STATUS_LABELS } from './albumLabels';
import { ListedSwitch, MarkReleasedButton } from './ComingSoonControls';

const Column = DataTable.Col<AlbumRow>;

const searchFilter = <SearchInput key="q" source="q" alwaysOn />;
const statusFilter = <SelectInput key="status" source="status" choices={STATUS_CHOICES} alwaysOn />;

const albumColumn = <Column label="Album" render={(album) => <AlbumSummary album={album} />} />;
const dateColumn = <Column source="releaseDate" label="Date" disableSort />;
const tracksColumn = <DataTable.NumberCol source="trackCount" label="Tracks" disableSort />;

export function AlbumList(): ReactElement {
  return (
    <CursorList filters={[searchFilter, statusFilter]}>
      <DataTable bulkActionButtons={false}>
        {albumColumn}
        <Column label="Status" render={({ status }) => STATUS_LABELS[status]} />
        {dateColumn}
        {tracksColumn}
      </DataTable>
    </CursorList>
  );
}

export function ComingSoonList(): ReactElement {
  return (
    <CursorList filters={[searchFilter]} filter={{ status: 'announced' }}>
      <DataTable bulkActionButtons={false}>
        {albumColumn}
        {dateColumn}
        {tracksColumn}
        <DataTable.NumberCol source="alertCount" label="Waiting" disableSort />
        <Column label="On Discover" render={(album) => <ListedSwitch album={album} />} />
        <Column label="Release" align="right" render={(album) => <MarkReleasedButton album={album} />} />
      </DataTable>
    </CursorList>
  );
}

export function VaultList(): ReactElement {
  return (
    <CursorList filters={[searchFilter]} filter={{ status: 'vault' }}>
      <DataTable bulkActionButtons={false}>
        {albumColumn}
        {dateColumn}
        {tracksColumn}
      </DataTable>
    </CursorList>
  );
}
