/** The best and weakest track: by my scores if I have rated the album, otherwise by the community's. */
import type { Album } from '@runback/core/api/catalogue';
import { formatScore } from '@runback/core/score';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getScoreColor, spacing } from '../../theme';
import { getRatedTracks } from '../../utils/albumTracks';
import { Card, Row, Text } from '../ui';

function Highlight({ label, title, score }: { label: string; title: string; score: number }): ReactNode {
  return (
    <Card fill gap="xs" style={{ padding: spacing.lg }}>
      <Text variant="label">{label}</Text>
      <Text variant="title" color={getScoreColor(score)} isFigure>
        {formatScore(score)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
    </Card>
  );
}

export function TrackHighlights({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const source = album.myRating ? 'mine' : 'community';
  const scoredTracks = getRatedTracks(album).flatMap(({ title, myValue, average }) => {
    const score = source === 'mine' ? myValue : average;
    return typeof score === 'number' ? [{ title, score }] : [];
  });
  const best = maxBy(scoredTracks, 'score');
  const weakest = minBy(scoredTracks, 'score');
  if (!best || !weakest || best.score === weakest.score) return null;

  return (
    <Row gap="sm" align="stretch">
      <Highlight label={t(`album.best.${source}`)} {...best} />
      <Highlight label={t(`album.weakest.${source}`)} {...weakest} />
    </Row>
  );
}
