import type { UpcomingAlbum } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePushPermission } from '../../hooks/usePushPermission';
import { PushHint } from '../activity/PushHint';
import { Notice } from '../ui';

/** Renders only when one of `albums` has an alert that this phone cannot display. */
export function AlertPermissionHint({ albums }: { albums: UpcomingAlbum[] }): ReactNode {
  const { t } = useTranslation();
  const { permission = 'granted', enablePush } = usePushPermission();
  if (permission === 'granted' || !albums.some(({ hasAlert }) => hasAlert)) return null;

  return (
    <View style={styles.hint}>
      {permission === 'denied' ? (
        <PushHint />
      ) : (
        <Notice
          icon="notifications-off-outline"
          message={t('releaseAlert.enablePush')}
          action={{ label: t('push.enable'), onPress: enablePush }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { width: '100%' },
});
