/** A settled duel: both players' scores, the community's, and who was closer. */
import { duelFigures } from '@runback/core/duel';
import { formatScore } from '@runback/core/score';
import type { SkRect } from '@shopify/react-native-skia';
import { t } from 'i18next';
import { colors } from '../../../theme';
import { getDisplayName } from '../../../utils/displayName';
import type { SettledDuel } from '../../../utils/settledDuel';
import { createRow, insetRect, splitColumns } from '../geometry';
import type { Painter } from '../painter';
import type { Scene } from '../scene';
import { drawCenteredHeader } from './headers';
import { drawBadge, drawLabel, drawPanel } from './parts';

const PLAYERS_ROW = createRow(1076, 340);
const PLAYER_WIDTH = 408;
const TARGET_ROW = createRow(1452, 64);
const VERDICT_ROW = createRow(1520, 52);

interface Player {
  name: string;
  score: number;
  /** `undefined` if nobody else had rated the album. */
  distance: string | undefined;
  color: string;
  isWinner: boolean;
}

function drawPlayer(
  painter: Painter,
  { name, score, distance, color, isWinner }: Player,
  rect: SkRect,
): void {
  function getLineRect(offsetY: number, height: number): SkRect {
    return { ...insetRect(rect, 12), y: rect.y + offsetY, height };
  }

  drawPanel(painter, rect);
  if (isWinner) drawBadge(painter, t('share.frame.winner'), { ...rect, height: 0 }, color);
  painter.drawText(name, getLineRect(44, 52), { size: 32, isBold: true, align: 'center' });
  painter.drawText(formatScore(score), getLineRect(96, 164), {
    size: 150,
    isBold: true,
    letterSpacing: -4,
    align: 'center',
    color,
  });
  if (distance !== undefined) {
    const text = t('duels.reveal.distance', { distance });
    painter.drawText(text, getLineRect(260, 48), { size: 34, align: 'center', color: colors.textSecondary });
  }
}

export function createDuelResultScene(duel: SettledDuel, handle: string): Scene {
  const { album, myScore, outcome } = duel;
  const { rivalScore, target } = duel.result;
  const figures = target.count > 0 ? duelFigures(myScore, rivalScore, target) : undefined;
  const [myRect, versusRect, rivalRect] = splitColumns(PLAYERS_ROW, PLAYER_WIDTH, PLAYER_WIDTH);

  const user: Player = {
    name: handle,
    score: myScore,
    distance: figures?.myDistance,
    color: colors.accent,
    isWinner: outcome === 'won',
  };
  const rival: Player = {
    name: getDisplayName(duel.rival),
    score: rivalScore,
    distance: figures?.theirDistance,
    color: colors.opponent,
    isWinner: outcome === 'lost',
  };
  const targetText = figures
    ? t('duels.reveal.community', { score: figures.target })
    : t('duels.reveal.noTarget');
  const verdict = t(outcome === 'drawn' ? 'duels.reveal.drawn' : 'share.frame.duelRule');

  return {
    drawStatic(painter) {
      drawCenteredHeader(painter, { album, handle });
      drawPlayer(painter, user, myRect);
      drawLabel(painter, t('share.frame.versus'), versusRect, { align: 'center' });
      drawPlayer(painter, rival, rivalRect);
      painter.drawText(targetText, TARGET_ROW, { size: 48, isBold: true, align: 'center' });
      painter.drawText(verdict, VERDICT_ROW, { size: 34, align: 'center', color: colors.textSecondary });
    },
  };
}
