import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { EmptyState } from './EmptyState';
import { Column } from './Stack';

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column fill justify="center" style={styles.fallback}>
      <EmptyState
        icon="warning-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

/** Confines a render error to one screen. */
export function ScreenErrorBoundary({
  onReset,
  children,
}: PropsWithChildren<{ onReset?: () => void }>): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: colors.page, padding: spacing.gutter },
});
