import type { AlbumRow } from '@runback/core/api/console';
import type { ReactElement } from 'react';
import { DataTable, SearchInput } from 'react-admin';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';

const FILTERS = [<SearchInput key="q" source="q" alwaysOn />];

export function AlbumList(): ReactElement {
  return (
    <CursorList filters={FILTERS}>
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<AlbumRow> label="Album" render={(album) => <AlbumSummary album={album} />} />
        <DataTable.Col source="releaseDate" disableSort />
        <DataTable.NumberCol source="trackCount" label="Tracks" disableSort />
      </DataTable>
    </CursorList>
  );
}
