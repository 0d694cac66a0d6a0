/** Starts a thread on the album `id`. */
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { createThread, getDiscussion } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { PostForm } from '../../components/discussion/PostForm';
import { Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showToast } from '../../services/toasts';

export function NewThreadScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi } = useAccount();
  const params = { id: route.params.id };
  const album = useApiQuery(getDiscussion, { params }).data?.album;

  function handleSent(): void {
    showToast(t('postForm.posted'));
    navigation.goBack();
  }

  return (
    <Screen title={t('discussion.startThread')}>
      <PostForm
        kind="thread"
        onSend={(body) => callApi(createThread, { params, body: { body } })}
        onSent={handleSent}
      >
        {album && <AlbumRow album={album} onPress={undefined} />}
      </PostForm>
    </Screen>
  );
}
