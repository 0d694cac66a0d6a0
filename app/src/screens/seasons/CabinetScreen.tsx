import type { StaticScreenProps } from '@react-navigation/native';
import { getCabinet } from '@runback/core/api/seasons';
import { BADGES } from '@runback/core/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeRow } from '../../components/trophy/BadgeRow';
import { describeTrophy, TrophyTile } from '../../components/trophy/TrophyTile';
import { Notice, QueryScrollView, Row, Screen, Section } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export function CabinetScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const cabinetQuery = useApiQuery(getCabinet, { params: { id: route.params.id } });
  return (
    <Screen title={t('trophies.title')}>
      <QueryScrollView query={cabinetQuery}>
        {({ trophies, badges }) => (
          <>
            <Section title={t('trophies.trophies')}>
              {trophies.length === 0 && <Notice icon="trophy-outline" message={t('trophies.empty')} />}
              <Row gap="sm" style={styles.grid}>
                {trophies.map((trophy, index) => (
                  <TrophyTile key={index} {...describeTrophy(trophy)} />
                ))}
              </Row>
            </Section>
            <Section title={t('trophies.badges')}>
              {BADGES.map((badge) => (
                <BadgeRow key={badge} badge={badge} count={badges[badge]} />
              ))}
            </Section>
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
});
