import { useNavigation } from '@react-navigation/native';
import type { AlbumOfTheWeek } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { colors } from '../../theme';
import { AlbumScore } from '../album/AlbumScore';
import { Cover } from '../album/Cover';
import { Card, Column, Row, Section, Text, Touchable } from '../ui';
import { AlbumHeading } from './AlbumHeading';

export function AlbumOfTheWeekCard({ album }: { album: AlbumOfTheWeek }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAlbumPrefetch([album.id]);

  return (
    <Section title={t('discover.albumOfTheWeek')}>
      <Touchable onPress={() => navigation.navigate('Album', { id: album.id })}>
        <Card gap="md">
          <Row gap="lg">
            <Cover path={album.coverUrl} size={96} />
            <Column fill gap="xs" align="flex-start">
              <AlbumHeading album={album} variant="heading" numberOfLines={3} />
              <AlbumScore score={album.myScore} />
            </Column>
          </Row>
          {album.note !== null && <Text color={colors.textSecondary}>{album.note}</Text>}
        </Card>
      </Touchable>
    </Section>
  );
}
