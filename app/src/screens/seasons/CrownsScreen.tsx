import { type Crown, getCrowns } from '@runback/core/api/seasons';
import { DAY_MS } from '@runback/core/calendar';
import { countryName } from '@runback/core/countries';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonRow } from '../../components/person/PersonRow';
import { Card, EmptyState, List, Pill, QueryFallback, Screen, Section, Text } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServerTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { formatWeekdayTime } from '../../utils/formatTime';

function CrownCard({ country, holder, xp, since, challenger }: Crown): ReactNode {
  const { t } = useTranslation();
  const heldDays = Math.max(0, Math.floor((useServerTime() - Date.parse(since)) / DAY_MS));

  function describeChallenger(): string {
    if (!challenger) return t('crowns.noChallenger');
    const values = { name: getDisplayName(challenger.person), count: Math.abs(xp - challenger.xp) };
    return t(challenger.xp > xp ? 'crowns.challengerAhead' : 'crowns.challengerBehind', values);
  }

  return (
    <Card isDense style={[styles.card, country === null && styles.overall]}>
      <Section
        title={country ? countryName(country) : t('crowns.overall')}
        titleColor={country ? undefined : colors.gold}
      >
        <PersonRow
          person={holder}
          detail={t('crowns.held', { count: heldDays })}
          trailing={<Pill label={t('common.xp', { xp })} color={colors.text} />}
        />
        <Text variant="caption">{describeChallenger()}</Text>
      </Section>
    </Card>
  );
}

export function CrownsScreen(): ReactNode {
  const { t } = useTranslation();
  const myCountry = useCurrentUser().country;
  const crownsQuery = useApiQuery(getCrowns, {}, ALWAYS_STALE);
  const { data } = crownsQuery;

  return (
    <Screen title={t('crowns.title')}>
      <List
        items={sortBy(data?.crowns, [
          ({ country }) => country !== null,
          ({ country }) => country !== myCountry,
        ])}
        getKey={({ country }) => country ?? 'overall'}
        header={
          data && (
            <Text variant="caption" style={styles.summary}>
              {t('crowns.summary', { time: formatWeekdayTime(data.recountAt) })}
            </Text>
          )
        }
        renderItem={(crown) => <CrownCard {...crown} />}
        empty={
          data ? (
            <EmptyState
              icon="ribbon-outline"
              title={t('crowns.emptyTitle')}
              message={t('crowns.emptyMessage')}
            />
          ) : (
            <QueryFallback query={crownsQuery} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.lg },
  card: { marginBottom: spacing.sm, paddingBottom: spacing.lg },
  overall: { borderWidth: 1, borderColor: colors.gold },
});
