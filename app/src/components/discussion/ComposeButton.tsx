import { useNavigation } from '@react-navigation/native';
import type { Discussion, RootPostKind } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

interface ComposeButtonProps {
  discussion: Discussion;
  kind: RootPostKind;
}

/** The main action of a discussion's section. */
export function ComposeButton({
  discussion: { album, myScore, myReview },
  kind,
}: ComposeButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = album;

  if (kind === 'thread')
    return (
      <Button
        size="large"
        label={t('discussion.startThread')}
        onPress={() => navigation.navigate('NewThread', { id })}
      />
    );
  if (myScore === null && !myReview)
    return (
      <Notice
        icon="create-outline"
        message={t('discussion.rateFirst')}
        action={{
          label: t('discussion.openAlbum'),
          onPress: () => navigation.navigate('Album', { id }, { pop: true }),
        }}
      />
    );
  return (
    <Button
      size="large"
      label={t(myReview ? 'discussion.editReview' : 'discussion.writeReview')}
      isDisabled={myReview?.status === 'hidden'}
      onPress={() => navigation.navigate('WriteReview', { id })}
    />
  );
}
