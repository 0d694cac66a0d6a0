import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerConfig } from '../../hooks/useServerConfig';
import { showErrorToast } from '../../services/toasts';
import { colors, spacing } from '../../theme';
import { Row, TextButton } from '../ui';

const LINK_NAMES = ['terms', 'privacy', 'support'] as const;

/** The operator's terms, privacy policy and support page. A link without a server setting is omitted. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const links = useServerConfig().data?.links;

  function renderLink(name: (typeof LINK_NAMES)[number]): ReactNode {
    const url = links?.[name];
    if (!url) return null;
    return (
      <TextButton
        key={name}
        label={t(`legalLinks.${name}`)}
        color={colors.textSecondary}
        onPress={() => void openBrowserAsync(url).catch(showErrorToast)}
      />
    );
  }

  return (
    <Row justify="center" style={styles.links}>
      {LINK_NAMES.map(renderLink)}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', columnGap: spacing.gutter },
});
