import type { ScheduledPuzzle } from '@runback/core/api/puzzle';
import type { ReactElement, ReactNode } from 'react';
import { CreateButton, DataTable, DeleteWithConfirmButton, TopToolbar } from 'react-admin';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';

const ACTIONS = (
  <TopToolbar>
    <CreateButton label="Choose an album" />
  </TopToolbar>
);

function renderRemoveButton({ day, isLocked }: ScheduledPuzzle): ReactNode {
  if (isLocked) return 'Locked';
  return (
    <DeleteWithConfirmButton
      label="Remove"
      confirmTitle={`Remove the album for ${day}?`}
      confirmContent="A well-known album will be drawn instead, unless you choose another."
    />
  );
}

export function PuzzleList(): ReactElement {
  return (
    <CursorList actions={ACTIONS}>
      <DataTable bulkActionButtons={false} rowClick={false}>
        <DataTable.Col source="day" label="Day (UTC)" disableSort />
        <DataTable.Col<ScheduledPuzzle>
          label="Album"
          render={({ album }) => <AlbumSummary album={album} />}
        />
        <DataTable.Col<ScheduledPuzzle>
          label="Chosen by"
          render={({ isEditorPick }) => (isEditorPick ? 'An editor' : 'Random draw')}
        />
        <DataTable.Col<ScheduledPuzzle> label="Actions" render={renderRemoveButton} />
      </DataTable>
    </CursorList>
  );
}
