/** The frame of every screen: safe areas, header, offline banner, keyboard avoidance and a pinned footer. */
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { CompactHeader, type HeaderProps, LargeHeader } from './ScreenHeader';
import { Column } from './Stack';

interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** Uses the large header, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  /** Pinned below the header, such as a search field or filters. */
  toolbar?: ReactNode;
  /** Pinned above the bottom inset and the keyboard, such as the main button. */
  footer?: ReactNode;
  backgroundColor?: string;
}

export function Screen({
  title,
  actions,
  isTab = false,
  toolbar,
  footer,
  backgroundColor = colors.page,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const Header = isTab ? LargeHeader : CompactHeader;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      <Column fill style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}>
        <OfflineBanner />
        <Header title={title} actions={actions} />
        {Boolean(toolbar) && (
          <Column gap="xs" style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        <Column fill>{children}</Column>
        {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
      </Column>
    </KeyboardAvoidingView>
  );
}

/** For a footer that depends on loaded data: render it as the last child of `Screen`. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
