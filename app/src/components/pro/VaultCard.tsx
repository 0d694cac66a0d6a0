import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors } from '../../theme';
import { Card, LinkRow } from '../ui';

export function VaultCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useCurrentUser();
  return (
    <Card isDense>
      <LinkRow
        icon={isPro ? 'key' : 'lock-closed'}
        iconColor={colors.gold}
        title={t('vault.title')}
        subtitle={t(isPro ? 'vault.summary' : 'vault.lockedSummary')}
        onPress={() => navigation.navigate('Vault')}
      />
    </Card>
  );
}
