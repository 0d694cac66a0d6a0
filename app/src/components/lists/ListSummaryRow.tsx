import { useNavigation } from '@react-navigation/native';
import type { ListSummary } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/formatText';
import { Cover } from '../album/Cover';
import { Chevron, ListRow } from '../ui';

export function ListSummaryRow({ list }: { list: ListSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={list.title}
      subtitle={joinDetails(t(`lists.kind.${list.kind}`), t('lists.albumCount', { count: list.albumCount }))}
      leading={<Cover path={list.coverUrl} size={48} />}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('List', { id: list.id })}
    />
  );
}
