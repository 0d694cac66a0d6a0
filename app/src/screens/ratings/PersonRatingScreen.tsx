/** Another user's rating, track by track beside mine. */
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getRatingBesideMine } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { PlayerScore } from '../../components/ratings/PlayerScore';
import { TrackPairList } from '../../components/ratings/TrackPairList';
import { Button, Card, Chevron, QueryScrollView, Row, Screen, Section } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors } from '../../theme';

export function PersonRatingScreen({ route }: StaticScreenProps<{ id: string; albumId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const ratingQuery = useApiQuery(getRatingBesideMine, { params: route.params });

  return (
    <Screen title={t('ratings.sideBySide')}>
      <QueryScrollView query={ratingQuery}>
        {({ album, person, score, myScore, tracks }) => (
          <>
            <AlbumRow album={album} trailing={<Chevron />} />
            <Card>
              <Row gap="md" align="stretch">
                <PlayerScore person={user} score={myScore} color={colors.accent} />
                <PlayerScore person={person} score={score} color={colors.opponent} />
              </Row>
            </Card>
            {myScore === null && (
              <Button
                label={t('ratings.rateItToo')}
                onPress={() => navigation.navigate('Album', { id: album.id })}
              />
            )}
            <Section title={t('album.trackByTrack')}>
              <TrackPairList tracks={tracks} otherPerson={person} />
            </Section>
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
