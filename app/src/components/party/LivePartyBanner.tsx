import { useNavigation } from '@react-navigation/native';
import { listParties } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../theme';
import { Cover } from '../album/Cover';
import { Chevron, RowFrame, Text } from '../ui';

/** Leads back to an open party that the user has joined. A release party appears from its start time. */
export function LivePartyBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime();
  const { data: parties = [] } = useApiQuery(listParties, {}, ALWAYS_STALE);

  const joinedParties = parties.filter(({ hasJoined }) => hasJoined);
  const party =
    joinedParties.find(({ state }) => state === 'live') ??
    joinedParties.find(({ isRelease, startsAt }) => !isRelease || Date.parse(startsAt) <= now);
  if (!party) return null;

  return (
    <RowFrame
      leading={<Cover path={party.album.coverUrl} size={36} />}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Party', { id: party.id })}
      style={styles.banner}
    >
      <Text variant="captionStrong" color={colors.accent}>
        {t('party.backToRoom')}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {party.album.title}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, backgroundColor: colors.raised },
});
