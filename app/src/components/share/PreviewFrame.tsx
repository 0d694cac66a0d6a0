import type { SkSize } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { FRAME_SIZE } from '../../services/share/geometry';
import { colors, radii } from '../../theme';

/** Fills the free height with the largest 9:16 frame that fits. `children` receives its size in points. */
export function PreviewFrame({ children }: { children: (size: SkSize) => ReactNode }): ReactNode {
  const [scale, setScale] = useState(0);
  const size = { width: FRAME_SIZE.width * scale, height: FRAME_SIZE.height * scale };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / FRAME_SIZE.width, layout.height / FRAME_SIZE.height));
  }

  return (
    <View testID="preview-frame" onLayout={handleLayout} style={styles.container}>
      {scale > 0 && (
        <View style={[styles.frame, size]}>
          {children(size)}
          <View style={[StyleSheet.absoluteFill, styles.border]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.card },
  border: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.control, pointerEvents: 'none' },
});
