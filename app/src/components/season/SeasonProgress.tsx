import type { Season } from '@runback/core/api/seasons';
import { WEEK_MS, WEEKS_PER_SEASON } from '@runback/core/calendar';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeadline } from '../../hooks/useDeadline';
import { formatDate, formatMonthDay, formatTimeSpan } from '../../utils/formatTime';
import { Column, ProgressBar, Row, Text } from '../ui';
import { RulesButton } from './RulesButton';

function SeasonTitle({ number, detail }: { number: number; detail: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Row>
        <Text variant="title" role="heading">
          {t('season.name', { season: number })}
        </Text>
        <RulesButton isIcon />
      </Row>
      <Text variant="caption" align="right">
        {detail}
      </Text>
    </Row>
  );
}

function OpenSeasonProgress({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = useDeadline(season.endsAt);
  const elapsedWeeks = WEEKS_PER_SEASON - remainingMs / WEEK_MS;
  const week = Math.min(WEEKS_PER_SEASON, Math.floor(elapsedWeeks) + 1);
  return (
    <>
      <SeasonTitle
        number={season.number}
        detail={t('season.endsIn', { span: formatTimeSpan(remainingMs) })}
      />
      <Row gap="xs" accessible role="img" aria-label={t('season.weekOf', { week, total: WEEKS_PER_SEASON })}>
        {range(WEEKS_PER_SEASON).map((index) => (
          <Column key={index} fill>
            <ProgressBar fraction={elapsedWeeks - index} />
          </Column>
        ))}
      </Row>
    </>
  );
}

export function formatSeasonDates({ startsAt, endsAt }: Season): string {
  return `${formatMonthDay(startsAt)} – ${formatDate(endsAt)}`;
}

/** The season's name, with its progress through the weeks while it is open and its dates afterwards. */
export function SeasonProgress({ season }: { season: Season }): ReactNode {
  return (
    <Column>
      {season.isClosed ? (
        <SeasonTitle number={season.number} detail={formatSeasonDates(season)} />
      ) : (
        <OpenSeasonProgress season={season} />
      )}
    </Column>
  );
}
