import { Chip, type ChipProps, LinearProgress, Stack, Typography } from '@mui/material';
import type { ImportProgress, ImportRun } from '@runback/core/api/imports';
import type { ReactElement } from 'react';

const STAGE_LABELS: Record<ImportProgress['stage'], string> = {
  search: 'Searching',
  albums: 'Reading albums',
  covers: 'Copying covers',
};

const STATE_CHIPS: Record<Exclude<ImportRun['state'], 'running'>, ChipProps> = {
  queued: { label: 'Waiting to start' },
  done: { label: 'Done', color: 'success' },
  failed: { label: 'Failed', color: 'error' },
};

export function RunState({ run: { state, progress } }: { run: ImportRun }): ReactElement {
  if (state !== 'running') return <Chip size="small" variant="outlined" {...STATE_CHIPS[state]} />;

  const { stage, completedSteps, totalSteps } = progress;
  return (
    <Stack spacing={0.5} sx={{ minWidth: 200 }}>
      <Typography variant="body2">
        {STAGE_LABELS[stage]}: {completedSteps} of {totalSteps}
      </Typography>
      <LinearProgress
        aria-label={STAGE_LABELS[stage]}
        variant="determinate"
        value={totalSteps > 0 ? (100 * completedSteps) / totalSteps : 0}
      />
    </Stack>
  );
}
