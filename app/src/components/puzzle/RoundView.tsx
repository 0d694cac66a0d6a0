import type { PuzzleRound } from '@runback/core/api/puzzle';
import { MAX_GUESS_COUNT } from '@runback/core/puzzle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { AlbumPickerSheet } from '../album/AlbumPickerSheet';
import { Button, Row, ScreenFooter, ScrollBody } from '../ui';
import { GuessList } from './GuessList';
import { PuzzleCover } from './PuzzleCover';
import { RoundProgress } from './RoundProgress';
import { RoundResult } from './RoundResult';
import { useSubmitGuess } from './usePuzzleMutations';

interface RoundViewProps {
  round: PuzzleRound;
  /** Replaces the Skip and Guess buttons once the round has ended. */
  resultFooter: ReactNode;
}

/** The body and footer of a puzzle screen. Give it the round's id as `key`. */
export function RoundView({ round, resultFooter }: RoundViewProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const isOnline = useIsOnline();
  const { submitGuess, isPending, ranks } = useSubmitGuess(round);
  const isPlaying = round.state === 'playing';
  const isLastGuess = round.guesses.length === MAX_GUESS_COUNT - 1;

  const guessFooter = (
    <Row gap="sm">
      <Button
        fill
        size="large"
        variant="secondary"
        label={isLastGuess ? t('puzzle.giveUp') : t('puzzle.skip')}
        requiresNetwork
        isDisabled={isPending}
        onPress={() => submitGuess(null)}
      />
      <Button
        fill
        size="large"
        icon="search"
        label={t('puzzle.guess')}
        requiresNetwork
        isLoading={isPending}
        onPress={picker.onOpen}
      />
    </Row>
  );
  return (
    <>
      <ScrollBody refreshControl={useRefreshControl()}>
        <PuzzleCover round={round} />
        {isPlaying ? <RoundProgress round={round} /> : <RoundResult round={round} ranks={ranks} />}
        <GuessList round={round} />
      </ScrollBody>
      <ScreenFooter>{isPlaying ? guessFooter : resultFooter}</ScreenFooter>
      <AlbumPickerSheet
        title={t('puzzle.pickerTitle')}
        isOpen={picker.isOpen && isOnline}
        onClose={picker.onClose}
        isSelectable={(album) => !round.guesses.some((guess) => guess?.id === album.id)}
        onSelect={(album) => submitGuess(album.id)}
      />
    </>
  );
}
