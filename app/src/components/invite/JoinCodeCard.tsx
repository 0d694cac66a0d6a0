/** A code to pass on as a QR code, as text or as a link. */
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../contexts/RuntimeContext';
import { showErrorToast, showToast } from '../../services/toasts';
import { colors, radii, spacing } from '../../theme';
import { Button, Card, Row, Text } from '../ui';

interface JoinCodeCardProps {
  code: string;
  url: string;
  /** Precedes `url` in the shared text. */
  shareMessage: string;
}

export function JoinCodeCard({ code, url, shareMessage }: JoinCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();

  function copyCode(): void {
    setStringAsync(code).then(() => showToast(t('invite.copied')), showErrorToast);
  }

  function shareLink(): void {
    sharing.shareText(`${shareMessage} ${url}`).catch(showErrorToast);
  }

  return (
    <Card gap="lg">
      <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
        <QRCode value={url} size={144} color={colors.page} backgroundColor={colors.text} />
      </View>
      <Text variant="headline" align="center" selectable isFigure testID="join-code" style={styles.code}>
        {code}
      </Text>
      <Row gap="sm" style={styles.buttons}>
        <Button fill variant="secondary" icon="copy-outline" label={t('invite.copy')} onPress={copyCode} />
        <Button fill icon="share-outline" label={t('invite.share')} onPress={shareLink} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.text },
  code: { letterSpacing: spacing.xs },
  buttons: { flexWrap: 'wrap' },
});
