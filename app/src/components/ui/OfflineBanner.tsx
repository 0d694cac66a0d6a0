import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" justify="center" role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      <Text variant="captionStrong" color={colors.warning}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.raised, paddingVertical: spacing.xs },
});
