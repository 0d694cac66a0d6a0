/** Draws a person wherever one appears: avatar, Pro frame and badge, handle, crown and flame. */
import type { Person } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { colors, spacing, type TextVariant } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { Badge, Column, Row, Text } from '../ui';
import { Avatar } from './Avatar';
import { CrownIcon } from './CrownIcon';
import { StreakFlame } from './StreakFlame';

export interface PersonViewProps {
  /** `null` for a deleted account. */
  person: Person | null;
  /** A second line of text. */
  detail?: string;
  /** Centres the name below the avatar. */
  isStacked?: boolean;
  /** Shows the signed-in user's handle instead of "You". */
  showsOwnHandle?: boolean;
  avatarSize?: number;
  ringColor?: string;
  nameVariant?: TextVariant;
}

export function PersonView({
  person,
  detail,
  isStacked = false,
  showsOwnHandle = false,
  avatarSize,
  ringColor,
  nameVariant = 'bodyStrong',
}: PersonViewProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentUser = useAccount().userId === person?.id;
  const Container = isStacked ? Column : Row;

  return (
    <Container gap={isStacked ? 'sm' : 'md'} align="center" style={styles.container}>
      <Avatar person={person} size={avatarSize} ringColor={ringColor} />
      <Column fill={!isStacked} style={styles.container}>
        <Row style={[styles.nameLine, isStacked && styles.stackedNameLine]}>
          <Text variant={nameVariant} color={person ? colors.text : colors.textMuted} numberOfLines={1}>
            {isCurrentUser && !showsOwnHandle ? t('common.you') : getDisplayName(person)}
          </Text>
          {person && (
            <Row gap="xs">
              {person.isPro && <Badge label={t('common.pro')} color={colors.gold} />}
              {person.crown && <CrownIcon metal={person.crown} />}
              {person.streak > 0 && <StreakFlame streak={person.streak} />}
            </Row>
          )}
        </Row>
        {detail !== undefined && (
          <Text variant="caption" align={isStacked ? 'center' : 'left'}>
            {detail}
          </Text>
        )}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  nameLine: { columnGap: spacing.sm, flexWrap: 'wrap' },
  stackedNameLine: { justifyContent: 'center' },
});
