import type { StaticScreenProps } from '@react-navigation/native';
import { getAlbum } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { AlbumActions } from '../../components/albumPage/AlbumActions';
import { AlbumHero, HERO_COVER_SIZE } from '../../components/albumPage/AlbumHero';
import { AlbumLinks } from '../../components/albumPage/AlbumLinks';
import { AlbumMenu } from '../../components/albumPage/AlbumMenu';
import { FollowedScores } from '../../components/albumPage/FollowedScores';
import { RatingHistory } from '../../components/albumPage/RatingHistory';
import { ScoreCard } from '../../components/albumPage/ScoreCard';
import { ScoreSpread } from '../../components/albumPage/ScoreSpread';
import { TrackChart } from '../../components/albumPage/TrackChart';
import { TrackHighlights } from '../../components/albumPage/TrackHighlights';
import { TrackTable } from '../../components/albumPage/TrackTable';
import { PageSkeleton, QueryScrollView, Screen } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export function AlbumScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const albumQuery = useApiQuery(getAlbum, { params: { id: route.params.id } });
  return (
    <Screen actions={albumQuery.data && <AlbumMenu album={albumQuery.data} />}>
      <QueryScrollView query={albumQuery} skeleton={<PageSkeleton imageSize={HERO_COVER_SIZE} />}>
        {(album) => (
          <>
            <AlbumHero album={album} />
            <ScoreCard rating={album.myRating} community={album.community} />
            <AlbumActions album={album} />
            <TrackChart album={album} />
            <AlbumLinks album={album} />
            <TrackHighlights album={album} />
            <TrackTable album={album} />
            <ScoreSpread album={album} />
            <FollowedScores album={album} />
            <RatingHistory album={album} />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
