import { StackActions, useNavigation } from '@react-navigation/native';
import { FOLLOW_SIDES, type Profile } from '@runback/core/api/people';
import { countryName } from '@runback/core/countries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';
import { PersonView } from '../person/PersonView';
import { Card, Row, Text, Touchable } from '../ui';
import { AvatarButton } from './AvatarButton';

const AVATAR_SIZE = 88;

function CountLink({
  label,
  count,
  onPress,
}: {
  label: string;
  count: number;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.count}>
      <Text variant="title" isFigure>
        {formatCount(count)}
      </Text>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, country, leagueTier, xp } = profile;
  const isCurrentUser = useAccount().userId === person.id;
  const detail = joinDetails(
    country && countryName(country),
    t(`league.name.${leagueTier}`),
    t('common.xp', { xp }),
  );

  return (
    <>
      <View>
        <PersonView
          person={person}
          detail={detail}
          isStacked
          showsOwnHandle
          avatarSize={AVATAR_SIZE}
          nameVariant="title"
        />
        {isCurrentUser && (
          <View style={styles.avatarButton}>
            <AvatarButton hasAvatar={person.avatarUrl !== null} />
          </View>
        )}
      </View>
      <Card isDense>
        <Row>
          <CountLink
            label={t('ratings.title')}
            count={profile.ratings}
            onPress={() => navigation.navigate('Ratings', { id: person.id })}
          />
          {FOLLOW_SIDES.map((side) => (
            <CountLink
              key={side}
              label={t(`people.${side}`)}
              count={profile[side]}
              onPress={() => navigation.dispatch(StackActions.push('Follows', { id: person.id, side }))}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  avatarButton: { position: 'absolute', top: AVATAR_SIZE * 0.6, left: '50%', marginLeft: spacing.md },
  count: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
});
