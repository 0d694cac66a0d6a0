import type { PartyRoom } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Avatar } from '../person/Avatar';
import { Row, Text } from '../ui';

const MAX_AVATAR_COUNT = 4;

/** The first participants, overlapping and with a ring on the host, beside the size of the room. */
export function AvatarStack({ room }: { room: PartyRoom }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="lg" style={styles.container}>
      <Row>
        {room.participants.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
          <View key={person.id} style={[styles.avatar, { zIndex: MAX_AVATAR_COUNT - index }]}>
            <Avatar
              person={person}
              size={32}
              ringColor={person.id === room.hostId ? colors.accent : undefined}
            />
          </View>
        ))}
      </Row>
      <Text variant="caption">{t('party.participantCount', { count: room.participantCount })}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  avatar: { marginRight: -spacing.sm, padding: 2, borderRadius: radii.full, backgroundColor: colors.page },
});
