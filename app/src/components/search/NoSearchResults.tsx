import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

export function NoSearchResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
  );
}
