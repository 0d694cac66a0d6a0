/** This season's won, drawn and lost table for me and my friends, with my record against each. */
import { type DuelStanding, getDuelTable } from '@runback/core/api/duels';
import { type Outcome, OUTCOMES } from '@runback/core/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoFriends } from '../../components/duel/NoFriends';
import { RecentForm, RecordsByMode } from '../../components/duel/RivalryCard';
import { PersonRow } from '../../components/person/PersonRow';
import { PagedList, Row, Screen, Section, Text } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors, spacing, type TextVariant } from '../../theme';

function OutcomeCells({
  variant,
  getText,
}: {
  variant: TextVariant;
  getText: (outcome: Outcome) => string | number;
}): ReactNode {
  return (
    <Row>
      {OUTCOMES.map((outcome) => (
        <Text key={outcome} variant={variant} align="right" isFigure style={styles.cell}>
          {getText(outcome)}
        </Text>
      ))}
    </Row>
  );
}

function RivalRow({ person, season, rivalry }: DuelStanding): ReactNode {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().userId === person.id;
  return (
    <View style={styles.row}>
      <PersonRow
        person={person}
        trailing={<OutcomeCells variant="bodyStrong" getText={(outcome) => season.all[outcome]} />}
      />
      {isCurrentUser ? (
        <RecordsByMode records={season} />
      ) : (
        <Row gap="sm" justify="space-between">
          <Text variant="caption">
            {rivalry.form.length > 0
              ? t('duels.myRecordAgainst', rivalry.records.all)
              : t('duels.neverPlayed')}
          </Text>
          <RecentForm form={rivalry.form} />
        </Row>
      )}
    </View>
  );
}

export function RivalriesScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(getDuelTable, { query: {} }, ALWAYS_STALE);
  const hasFriends = pages.items.length > 1;
  return (
    <Screen title={t('duels.rivalries')}>
      <PagedList
        pages={pages}
        items={hasFriends ? pages.items : []}
        getKey={({ person }) => person.id}
        header={
          hasFriends && (
            <Section
              title={t('duels.thisSeason')}
              accessory={
                <OutcomeCells variant="label" getText={(outcome) => t(`duels.outcomeLetter.${outcome}`)} />
              }
            />
          )
        }
        renderItem={(standing) => <RivalRow {...standing} />}
        empty={<NoFriends />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.control },
  cell: { minWidth: 30 },
});
