/** The result of a Save: the score beside the community's, the XP earned and any change of rank. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Cover } from '../album/Cover';
import { ScoreCard } from '../albumPage/ScoreCard';
import { XpSummary } from '../league/XpSummary';
import { ShareRatingButton } from '../share/ShareRatingButton';
import { Button, FadeIn, Intro, Notice, Row, Screen, ScrollBody } from '../ui';

export function SaveSummary({ album, result }: { album: Album; result: SaveResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { score, previousScore, lockedDuelIds } = result;
  const [duelId] = lockedDuelIds;

  const footer = duelId ? (
    <Button
      size="large"
      icon="flash"
      label={t('rate.goToDuel')}
      onPress={() => navigation.dispatch(StackActions.popTo('Duel', { id: duelId }))}
    />
  ) : (
    <Row gap="sm">
      <ShareRatingButton album={album} size="large" />
      <Button fill size="large" label={t('common.done')} onPress={() => navigation.goBack()} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <Row justify="center">
          <Cover path={album.coverUrl} size={140} />
        </Row>
        <Intro
          align="center"
          title={duelId ? t('rate.lockedIn', { count: lockedDuelIds.length }) : t('rate.saved')}
          message={album.title}
        />
        <FadeIn>
          {/* In a duel the community score is left for the reveal. */}
          <ScoreCard
            rating={album.myRating}
            community={duelId ? null : result.community}
            lockedMessage={t('rate.revealedInDuel')}
          />
        </FadeIn>
        {previousScore !== null && previousScore !== score && (
          <Notice
            icon="swap-horizontal"
            message={t('rate.scoreMoved', { from: formatScore(previousScore), to: formatScore(score) })}
          />
        )}
        <XpSummary xp={result.xp} ranks={result.ranks} />
      </ScrollBody>
    </Screen>
  );
}
