import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SeasonStandings } from '../../components/season/SeasonStandings';
import { Screen } from '../../components/ui';

export function FinalTableScreen({ route }: StaticScreenProps<{ season: number }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('season.finalTable')}>
      <SeasonStandings season={route.params.season} />
    </Screen>
  );
}
