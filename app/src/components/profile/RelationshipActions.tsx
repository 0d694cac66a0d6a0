/** Follow, Challenge and the head-to-head record on another user's profile. */
import { useNavigation } from '@react-navigation/native';
import { getRivalry } from '@runback/core/api/duels';
import { type Profile, unblockUser } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getDisplayName } from '../../utils/displayName';
import { RivalryCard } from '../duel/RivalryCard';
import { FollowButton } from '../person/FollowButton';
import { Button, Notice, Row, Text } from '../ui';

export function RelationshipActions({
  profile: { person, isFollowed, followsMe, isBlocked },
}: {
  profile: Profile;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = person;
  const name = getDisplayName(person);
  const rivalry = useApiQuery(getRivalry, { params: { id } }).data;
  const unblockMutation = useApiMutation(unblockUser);

  if (isBlocked) {
    return (
      <Notice
        icon="ban-outline"
        message={t('people.blockedNotice', { name })}
        action={{ label: t('people.unblock'), onPress: () => unblockMutation.mutate({ params: { id } }) }}
      />
    );
  }
  return (
    <>
      <Row gap="sm">
        <FollowButton targetType="user" id={id} name={name} isFollowed={isFollowed} size="medium" fill />
        {isFollowed && followsMe && (
          <Button
            fill
            icon="flash"
            label={t('people.challenge')}
            onPress={() => navigation.navigate('NewDuel', { opponentId: id })}
          />
        )}
      </Row>
      {isFollowed !== followsMe && (
        <Text variant="caption" align="center">
          {t(followsMe ? 'people.followBackHint' : 'people.awaitFollowHint', { name })}
        </Text>
      )}
      {rivalry && <RivalryCard rivalry={rivalry} />}
    </>
  );
}
