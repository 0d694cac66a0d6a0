/** An album's reviews and threads. My own review is listed first. */
import type { StaticScreenProps } from '@react-navigation/native';
import { getDiscussion, listPosts, ROOT_POST_KINDS, type RootPostKind } from '@runback/core/api/posts';
import uniqBy from 'lodash/uniqBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { ComposeButton } from '../../components/discussion/ComposeButton';
import { PostCard } from '../../components/discussion/PostCard';
import { PostMenu } from '../../components/discussion/PostMenu';
import { usePostMenu } from '../../components/discussion/usePostMenu';
import { EmptyState, Notice, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function DiscussionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.id };
  const [kind, setKind] = useState<RootPostKind>('review');
  const discussion = useApiQuery(getDiscussion, { params }, ALWAYS_STALE).data;
  const pages = usePagedQuery(listPosts, { params, query: { kind } }, ALWAYS_STALE);
  const postMenu = usePostMenu();
  // Without a loaded page the list must stay empty, so that it displays its loading or error state.
  const pinnedReview = kind === 'review' && pages.firstPage && discussion?.myReview;

  const header = discussion && (
    <>
      <AlbumRow album={discussion.album} />
      {discussion.isSealed && kind === 'review' && (
        <Notice icon="lock-closed-outline" message={t('discussion.sealed')} />
      )}
    </>
  );
  return (
    <Screen
      title={t('discussion.title')}
      toolbar={
        <SegmentedControl
          values={ROOT_POST_KINDS}
          selectedValue={kind}
          getLabel={(value) => t(`discussion.section.${value}`)}
          onSelect={setKind}
        />
      }
      footer={discussion && <ComposeButton discussion={discussion} kind={kind} />}
    >
      <PagedList
        key={kind}
        pages={pages}
        items={pinnedReview ? uniqBy([pinnedReview, ...pages.items], 'id') : pages.items}
        getKey={({ id }) => id}
        header={header}
        renderItem={(post) => <PostCard post={post} onOpenMenu={postMenu.openMenu} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t(`discussion.empty.${kind}.title`)}
            message={t(`discussion.empty.${kind}.message`)}
          />
        }
      />
      <PostMenu {...postMenu} />
    </Screen>
  );
}
