/** Posts or edits my review of the album `id`. */
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getDiscussion, saveReview } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { AlbumScore } from '../../components/album/AlbumScore';
import { PostForm } from '../../components/discussion/PostForm';
import { QueryFallback, Screen, ScrollBody } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showToast } from '../../services/toasts';

export function WriteReviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi } = useAccount();
  const params = { id: route.params.id };
  const discussionQuery = useApiQuery(getDiscussion, { params });
  const discussion = discussionQuery.data;

  function handleSent({ xp }: { xp: number }): void {
    showToast(xp > 0 ? t('postForm.reviewPosted', { xp }) : t('postForm.reviewSaved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('post.kind.review')}>
      {discussion ? (
        <PostForm
          kind="review"
          initialBody={discussion.myReview?.body ?? ''}
          onSend={(body) => callApi(saveReview, { params, body: { body } })}
          onSent={handleSent}
        >
          <AlbumRow
            album={discussion.album}
            trailing={<AlbumScore score={discussion.myScore} />}
            onPress={undefined}
          />
        </PostForm>
      ) : (
        <ScrollBody>
          <QueryFallback query={discussionQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
