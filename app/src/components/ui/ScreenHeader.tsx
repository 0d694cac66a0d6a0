import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.large}>
      <Text variant="largeTitle" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <Row>{actions}</Row>
    </Row>
  );
}

/** The header of a stack screen, with a back button. */
export function CompactHeader({ title, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.compact}>
      <Row fill style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
      </Row>
      {title !== undefined && (
        <Text variant="bodyStrong" role="heading" numberOfLines={1}>
          {title}
        </Text>
      )}
      <Row fill justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 64, paddingTop: spacing.sm, paddingLeft: spacing.gutter, paddingRight: spacing.md },
  compact: { minHeight: 52, paddingHorizontal: spacing.md },
  side: { minWidth: TOUCH_TARGET_SIZE },
});
