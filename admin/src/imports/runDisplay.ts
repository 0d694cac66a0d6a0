export const POLL_INTERVAL_MS = 2000;

export const RUN_COUNTS = [
  { field: 'addedCount', label: 'Added' },
  { field: 'updatedCount', label: 'Updated' },
  { field: 'unchangedCount', label: 'Unchanged' },
  { field: 'skippedCount', label: 'Skipped' },
  { field: 'coverCount', label: 'Covers' },
  { field: 'errorCount', label: 'Errors' },
] as const;
