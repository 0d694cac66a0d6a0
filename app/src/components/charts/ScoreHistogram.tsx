import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { BarChart } from '../ui';

interface ScoreHistogramProps {
  /** Ten buckets, one per whole point. The last includes 10.0. */
  counts: number[];
  /** Highlights the bucket that contains this score, and labels it "You". */
  myScore?: number;
}

export function ScoreHistogram({ counts, myScore }: ScoreHistogramProps): ReactNode {
  const { t } = useTranslation();
  const myBucket = myScore === undefined ? undefined : Math.min(counts.length - 1, Math.floor(myScore));
  const bars = counts.map((value, bucket) =>
    bucket === myBucket
      ? { value, label: t('common.you'), color: colors.accent }
      : { value, label: String(bucket), color: colors.inactive },
  );
  const description = counts.flatMap((count, bucket) =>
    count > 0 ? t('album.spreadBucket', { count, bucket }) : [],
  );
  return <BarChart bars={bars} accessibilityLabel={description.join(', ')} />;
}
