import { useNavigation } from '@react-navigation/native';
import { listVaultAlbums } from '@runback/core/api/pro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VaultRow } from '../../components/pro/VaultRow';
import { Button, EmptyState, PagedList, Screen, Section } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useCurrentUser();
  const pages = usePagedQuery(listVaultAlbums, { query: {} });
  const hasAlbums = pages.items.length > 0;

  const unlockButton = (
    <Button
      size="large"
      icon="lock-closed"
      label={t('vault.unlock')}
      onPress={() => navigation.navigate('Paywall', { reason: 'pro_required' })}
    />
  );
  return (
    <Screen title={t('vault.title')} footer={hasAlbums && !isPro && unlockButton}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ id }) => id}
        header={hasAlbums && <Section title={t('vault.summary')} />}
        renderItem={(album) => <VaultRow album={album} isLocked={!isPro} />}
        empty={
          <EmptyState icon="key-outline" title={t('vault.emptyTitle')} message={t('vault.emptyMessage')} />
        }
      />
    </Screen>
  );
}
