/** Display formats for the counts of scored, N/A and untouched tracks. */
import { isReadyToSave, type Tally } from '@runback/core/score';
import { t } from 'i18next';
import { joinDetails } from './formatText';

export function getDraftProgress({ scored, notApplicable, untouched }: Tally): {
  decided: number;
  total: number;
  fraction: number;
} {
  const decided = scored + notApplicable;
  const total = decided + untouched;
  return { decided, total, fraction: decided / total };
}

/** Returns "Ready to save", or a count such as "6 of 12". */
export function formatDraftProgress(counts: Tally): string {
  return isReadyToSave(counts) ? t('drafts.ready') : t('drafts.progress', getDraftProgress(counts));
}

/** Returns "3 scored · 1 N/A · 6 left", without the last two parts when they are zero. */
export function formatTally({ scored, notApplicable, untouched }: Tally): string {
  return joinDetails(
    t('rate.scoredCount', { count: scored }),
    notApplicable > 0 && t('rate.notApplicableCount', { count: notApplicable }),
    untouched > 0 && t('rate.untouchedCount', { count: untouched }),
  );
}
