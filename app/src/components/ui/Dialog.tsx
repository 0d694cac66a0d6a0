import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { ModalPanel, type ModalProps } from './ModalPanel';

/** A centred dialog. Its children are mounted only while it is visible. */
export function Dialog(props: ModalProps): ReactNode {
  return <ModalPanel {...props} position="center" panelStyle={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.xl, margin: spacing.lg },
});
