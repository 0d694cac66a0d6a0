import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import type { EditorRow } from '../../hooks/useRatingEditor';
import { colors, durations, spacing } from '../../theme';
import { isFirstOfDisc } from '../../utils/albumTracks';
import { Section } from '../ui';
import { TrackRow, type TrackRowHandlers } from './TrackRow';

export interface TrackListHandle {
  scrollToTrack: (index: number) => void;
}

interface TrackListProps extends TrackRowHandlers {
  ref: Ref<TrackListHandle>;
  rows: EditorRow[];
  header: ReactElement;
}

/** A `FlatList`, because recycling a row would show another track's thumb position for a frame. */
export function TrackList({ ref, rows, header, ...handlers }: TrackListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<EditorRow>>(null);
  const { lastScrollTime } = handlers.sliderGroup;
  const tracks = rows.map(({ track }) => track);

  function scrollToTrack(index: number): void {
    listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }
  useImperativeHandle(ref, () => ({ scrollToTrack }));

  /** The row is not rendered yet. Scrolling to its estimated offset renders it, and the retry then succeeds. */
  function retryScroll({ index, averageItemLength }: { index: number; averageItemLength: number }): void {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => scrollToTrack(index), durations.fast);
  }

  const handleScroll = useAnimatedScrollHandler(() => {
    lastScrollTime.set(Date.now());
  });

  return (
    <Animated.FlatList
      ref={listRef}
      data={rows}
      keyExtractor={({ trackId }) => trackId}
      renderItem={({ item, index }) => (
        <>
          {isFirstOfDisc(tracks, index) && (
            <View style={styles.discHeading}>
              <Section title={t('album.disc', { number: item.track.disc })} />
            </View>
          )}
          <TrackRow {...item} {...handlers} />
        </>
      )}
      ListHeaderComponent={header}
      initialNumToRender={7}
      windowSize={5}
      onScroll={handleScroll}
      onScrollToIndexFailed={retryScroll}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.page },
  content: { paddingVertical: spacing.sm },
  discHeading: { paddingHorizontal: spacing.gutter },
});
