import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type AlbumList, getList } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumRow } from '../../components/album/AlbumRow';
import { ListMenu } from '../../components/lists/ListMenu';
import { RankedCover } from '../../components/lists/RankedCover';
import { TierBoard } from '../../components/lists/TierBoard';
import { PersonRow } from '../../components/person/PersonRow';
import { Button, Notice, QueryScrollView, Screen, Text } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { joinDetails } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';

function ListAlbums({ list: { kind, items } }: { list: AlbumList }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return <Notice icon="disc-outline" message={t('lists.noAlbums')} />;
  if (kind === 'tier') return <TierBoard items={items} />;
  return (
    <View>
      {items.map(({ album }, index) => (
        <AlbumRow key={album.id} album={album} leading={<RankedCover album={album} index={index} />} />
      ))}
    </View>
  );
}

export function ListScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const listQuery = useApiQuery(getList, { params: { id } }, ALWAYS_STALE);
  const ownList = listQuery.data?.owner.id === userId ? listQuery.data : undefined;

  return (
    <Screen
      title={listQuery.data && t(`lists.kind.${listQuery.data.kind}`)}
      actions={ownList && <ListMenu list={ownList} />}
      footer={
        ownList && (
          <Button
            size="large"
            label={t('lists.edit')}
            onPress={() => navigation.navigate('EditList', { id })}
          />
        )
      }
    >
      <QueryScrollView query={listQuery}>
        {(list) => (
          <>
            <View>
              <Text variant="headline" role="heading">
                {list.title}
              </Text>
              <PersonRow
                person={list.owner}
                detail={joinDetails(
                  t('lists.albumCount', { count: list.items.length }),
                  formatDate(list.updatedAt),
                )}
              />
            </View>
            <ListAlbums list={list} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
