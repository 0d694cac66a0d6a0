/** The rows of an import report. */
import type { SheetMatch, SheetProblem } from '@runback/core/api/sheets';
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, getScoreColor } from '../../theme';
import { formatNumberRanges, formatOptionalScore } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { AlbumRow } from '../album/AlbumRow';
import { Icon, Pill, RowFrame, Text } from '../ui';

export function MatchRow({ match }: { match: SheetMatch }): ReactNode {
  const { t } = useTranslation();
  return (
    <AlbumRow
      album={match.album}
      subtitle={joinDetails(
        match.album.artistCredit,
        t('csv.trackProgress', { decided: match.decided, total: match.trackCount }),
        match.savedScore !== null && t('csv.replaces', { score: formatScore(match.savedScore) }),
      )}
      trailing={<Pill label={formatOptionalScore(match.score)} color={getScoreColor(match.score)} />}
    />
  );
}

export function ProblemRow({
  problem: { rows, subject, reason, values },
}: {
  problem: SheetProblem;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowFrame leading={<Icon name="alert-circle-outline" color={colors.warning} />}>
      <Text variant="label">{t('csv.rows', { count: rows.length, ranges: formatNumberRanges(rows) })}</Text>
      {subject !== '' && <Text variant="bodyStrong">{subject}</Text>}
      <Text variant="caption">{t(`csv.problem.${reason}`, { replace: values })}</Text>
    </RowFrame>
  );
}
