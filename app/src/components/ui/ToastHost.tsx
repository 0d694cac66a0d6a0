/** Displays the current toast. A native modal covers the root view, so each open modal mounts another host. */
import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { hideToast, type Toast, toastStore } from '../../services/toasts';
import { colors, radii, spacing } from '../../theme';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const SUCCESS_TIMEOUT_MS = 3000;
const ERROR_TIMEOUT_MS = 6000;

/** The mounted hosts, in mount order. Only the last one renders. */
const hostStore = createStore<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.isError ? ERROR_TIMEOUT_MS : SUCCESS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <FadeIn style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Row gap="md" role="alert" style={styles.toast}>
        {toast.icon ?? (
          <Icon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color={toast.isError ? colors.danger : colors.accent}
          />
        )}
        <Text>{toast.message}</Text>
      </Row>
    </FadeIn>
  );
}

export function ToastHost(): ReactNode {
  const hostId = useId();
  const isTopHost = useStore(hostStore, ({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    hostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => hostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return isTopHost && toast && <ToastView toast={toast} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { backgroundColor: colors.control, borderRadius: radii.lg, padding: spacing.lg },
});
