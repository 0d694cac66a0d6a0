import { Chip, Stack, Typography } from '@mui/material';
import type { ReportedPost } from '@runback/core/api/moderation';
import type { PostKind, ReportReason } from '@runback/core/api/posts';
import type { ReactElement } from 'react';
import { DataTable, DateField } from 'react-admin';
import { AlbumSummary } from '../components/AlbumSummary';
import { CursorList } from '../components/CursorList';
import { DecisionButtons } from './DecisionButtons';

const KIND_LABELS: Record<PostKind, string> = { review: 'Review', thread: 'Thread', reply: 'Reply' };
const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  leak: 'Leak',
  other: 'Other',
};

function PostSummary({ post }: { post: ReportedPost }): ReactElement {
  return (
    <Stack spacing={0.5} sx={{ py: 1, overflowWrap: 'anywhere' }}>
      <Typography variant="caption" color="textSecondary">
        {KIND_LABELS[post.kind]} by {post.author.handle ?? 'a new listener'}
      </Typography>
      <Typography variant="body2" dir="auto" sx={{ whiteSpace: 'pre-wrap' }}>
        {post.body}
      </Typography>
      {post.parentBody !== null && (
        <Typography component="details" variant="caption" color="textSecondary">
          <summary>In reply to</summary>
          <bdi>{post.parentBody}</bdi>
        </Typography>
      )}
    </Stack>
  );
}

function ReportSummary({ post }: { post: ReportedPost }): ReactElement {
  return (
    <Stack spacing={0.5} sx={{ py: 1, alignItems: 'flex-start', whiteSpace: 'nowrap' }}>
      <Chip
        size="small"
        color={post.isHidden ? 'warning' : 'default'}
        label={post.isHidden ? 'Hidden' : 'Visible'}
      />
      {post.reasons.map(({ reason, reportCount }) => (
        <Typography key={reason} variant="body2">
          {REASON_LABELS[reason]} × {reportCount}
        </Typography>
      ))}
      {post.isRestored && <Typography variant="caption">Approved before</Typography>}
      <DateField
        source="reportedAt"
        variant="caption"
        color="textSecondary"
        showTime
        options={{ dateStyle: 'medium', timeStyle: 'short' }}
      />
    </Stack>
  );
}

export function ReportedPostList(): ReactElement {
  return (
    <CursorList title="Reported posts">
      <DataTable
        bulkActionButtons={false}
        rowClick={false}
        empty={<Typography sx={{ p: 3 }}>No posts are waiting for a decision.</Typography>}
      >
        <DataTable.Col<ReportedPost>
          label="Post"
          sx={{ width: '42%' }}
          render={(post) => <PostSummary post={post} />}
        />
        <DataTable.Col<ReportedPost> label="Album" render={({ album }) => <AlbumSummary album={album} />} />
        <DataTable.Col<ReportedPost> label="Reports" render={(post) => <ReportSummary post={post} />} />
        <DataTable.Col<ReportedPost> label="Decision" render={(post) => <DecisionButtons post={post} />} />
      </DataTable>
    </CursorList>
  );
}
