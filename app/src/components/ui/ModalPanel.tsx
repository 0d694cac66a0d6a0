/** The modal that `Sheet` and `Dialog` share: a backdrop, a titled panel and a close button. */
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

/** `onModalHide` precedes the native dismissal on iOS, and `onDismiss` does not exist on Android. */
const CLOSED_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface ModalProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal or a share sheet before then. */
  onClosed?: () => void;
  /** Set when the children contain their own virtualized list. */
  hasOwnScrolling?: boolean;
}

interface ModalPanelProps extends ModalProps {
  position: 'bottom' | 'center';
  panelStyle: StyleProp<ViewStyle>;
}

export function ModalPanel({
  title,
  isOpen,
  onClose,
  onClosed,
  hasOwnScrolling,
  position,
  panelStyle,
  children,
}: ModalPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : durations.normal;
  const isAtBottom = position === 'bottom';

  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      deviceWidth={windowSize.width}
      deviceHeight={windowSize.height}
      onBackButtonPress={onClose}
      {...{ [CLOSED_EVENT]: () => onClosed?.() }}
      animationIn={isAtBottom ? 'slideInUp' : 'fadeIn'}
      animationOut={isAtBottom ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { justifyContent: isAtBottom ? 'flex-end' : 'center', paddingTop: insets.top + spacing.lg },
        ]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              color={colors.textSecondary}
              onPress={onClose}
            />
          </Row>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
        {isOpen && <ToastHost />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop, outlineStyle: 'solid', outlineWidth: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, backgroundColor: colors.card },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.md, paddingVertical: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
