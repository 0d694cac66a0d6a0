import { Button } from '@mui/material';
import { type ImportRun, startImport } from '@runback/core/api/imports';
import type { ReactElement } from 'react';
import { DataTable, DateField, TopToolbar, useListContext } from 'react-admin';
import { useApiAction } from '../api/useApiAction';
import { CursorList } from '../components/CursorList';
import { POLL_INTERVAL_MS, RUN_COUNTS } from './runDisplay';
import { RunState } from './RunState';

function ImportActions(): ReactElement {
  const { data: runs } = useListContext<ImportRun>();
  const start = useApiAction(startImport, 'The import has started.');
  return (
    <TopToolbar>
      <Button
        variant="contained"
        disabled={runs?.some(({ finishedAt }) => finishedAt === null)}
        loading={start.isPending}
        onClick={() => start.mutate({})}
      >
        Run the import
      </Button>
    </TopToolbar>
  );
}

export function ImportList(): ReactElement {
  return (
    <CursorList actions={<ImportActions />} queryOptions={{ refetchInterval: POLL_INTERVAL_MS }}>
      <DataTable bulkActionButtons={false}>
        <DataTable.Col label="Started">
          <DateField source="startedAt" showTime />
        </DataTable.Col>
        <DataTable.Col<ImportRun>
          label="By"
          render={({ isScheduled }) => (isScheduled ? 'Schedule' : 'Editor')}
        />
        <DataTable.Col<ImportRun> label="State" render={(run) => <RunState run={run} />} />
        {RUN_COUNTS.map(({ field, label }) => (
          <DataTable.NumberCol key={field} source={`progress.${field}`} label={label} disableSort />
        ))}
      </DataTable>
    </CursorList>
  );
}
