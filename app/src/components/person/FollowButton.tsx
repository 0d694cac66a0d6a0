import { followArtist, unfollowArtist } from '@runback/core/api/catalogue';
import { followUser, unfollowUser } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button, type ButtonProps } from '../ui';

const ROUTES = {
  artist: { follow: followArtist, unfollow: unfollowArtist },
  user: { follow: followUser, unfollow: unfollowUser },
};

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'fill'> {
  targetType: keyof typeof ROUTES;
  id: string;
  name: string;
  isFollowed: boolean;
}

export function FollowButton({
  targetType,
  id,
  name,
  isFollowed,
  size = 'small',
  fill,
}: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useApiMutation(ROUTES[targetType][isFollowed ? 'unfollow' : 'follow']);
  const label = t(isFollowed ? 'people.following' : 'people.follow');
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      variant={isFollowed ? 'secondary' : 'tonal'}
      icon={isFollowed ? 'checkmark' : 'add'}
      size={size}
      fill={fill}
      requiresNetwork
      isLoading={mutation.isPending && mutation.variables.params.id === id}
      onPress={() => mutation.mutate({ params: { id } })}
    />
  );
}
