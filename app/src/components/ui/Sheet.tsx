import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../../theme';
import { ModalPanel, type ModalProps } from './ModalPanel';

export type SheetControls = Pick<ModalProps, 'isOpen' | 'onClose'>;

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: ModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ModalPanel
      {...props}
      position="bottom"
      panelStyle={[
        styles.panel,
        props.hasOwnScrolling && styles.fullHeight,
        { paddingBottom: insets.bottom },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  fullHeight: { flex: 1 },
});
