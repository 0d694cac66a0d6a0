import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinCodeForm } from '../../components/invite/JoinCodeForm';
import { Screen, ScrollBody } from '../../components/ui';

export function PartyCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('party.join.open')}>
      <ScrollBody>
        <JoinCodeForm
          label={t('party.join.codeField')}
          onSubmit={(code) => navigation.navigate('JoinParty', { code })}
        />
      </ScrollBody>
    </Screen>
  );
}
