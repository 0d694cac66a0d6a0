import type { Person } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { ClassicBadge } from '../album/AlbumScore';
import { PersonView } from '../person/PersonView';
import { Column, FadeIn, Text } from '../ui';

interface PlayerScoreProps {
  person: Person | null;
  score: number | null;
  color: string;
  /** Displayed instead of a dash when `score` is `null`. */
  placeholder?: ReactNode;
  isScoreVisible?: boolean;
}

/** One side of a two-person comparison. */
export function PlayerScore({
  person,
  score,
  color,
  placeholder,
  isScoreVisible = true,
}: PlayerScoreProps): ReactNode {
  return (
    <Column fill align="center">
      <PersonView person={person} isStacked avatarSize={48} ringColor={color} nameVariant="captionStrong" />
      <FadeIn isVisible={isScoreVisible}>
        {(score === null && placeholder) || (
          <Column align="center">
            <Text variant="display" color={color} isFigure>
              {formatOptionalScore(score)}
            </Text>
            <ClassicBadge score={score} />
          </Column>
        )}
      </FadeIn>
    </Column>
  );
}
