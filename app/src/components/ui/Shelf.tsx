import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** A short horizontal list that extends through the screen's gutter. It is not virtualized. */
export function Shelf({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, alignItems: 'flex-start' },
});
