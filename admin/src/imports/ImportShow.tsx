import { Alert, List, ListItem, ListItemText, Stack, Typography } from '@mui/material';
import type { ImportRun } from '@runback/core/api/imports';
import type { ReactElement } from 'react';
import { DateField, Labeled, NumberField, Show, useRecordContext } from 'react-admin';
import { POLL_INTERVAL_MS, RUN_COUNTS } from './runDisplay';
import { RunState } from './RunState';

function RunDetails(): ReactElement | null {
  const run = useRecordContext<ImportRun>();
  if (!run) return null;
  const { errors, errorCount } = run.progress;

  return (
    <Stack spacing={2} sx={{ p: 2, alignItems: 'flex-start' }}>
      <RunState run={run} />
      {run.failure && <Alert severity="error">{run.failure}</Alert>}
      <Stack direction="row" sx={{ gap: 4, flexWrap: 'wrap' }}>
        <Labeled label="Started">
          <DateField source="startedAt" showTime />
        </Labeled>
        <Labeled label="Finished">
          <DateField source="finishedAt" showTime emptyText="Not yet" />
        </Labeled>
        {RUN_COUNTS.map(({ field, label }) => (
          <Labeled key={field} label={label}>
            <NumberField source={`progress.${field}`} />
          </Labeled>
        ))}
      </Stack>
      <List dense disablePadding aria-label="Errors">
        {errors.map(({ subject, message }, index) => (
          <ListItem key={index} disableGutters>
            <ListItemText primary={subject} secondary={message} />
          </ListItem>
        ))}
      </List>
      {errorCount > errors.length && (
        <Typography color="textSecondary">Only the first {errors.length} errors are listed.</Typography>
      )}
    </Stack>
  );
}

export function ImportShow(): ReactElement {
  return (
    <Show queryOptions={{ refetchInterval: POLL_INTERVAL_MS }}>
      <RunDetails />
    </Show>
  );
}
