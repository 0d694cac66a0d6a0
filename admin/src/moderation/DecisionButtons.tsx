import { Button, Stack } from '@mui/material';
import { removePost, type ReportedPost, restorePost } from '@runback/core/api/moderation';
import { type ReactElement, useState } from 'react';
import { Confirm } from 'react-admin';
import { useApiAction } from '../api/useApiAction';

export function DecisionButtons({ post }: { post: ReportedPost }): ReactElement {
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const restoreAction = useApiAction(restorePost, post.isHidden ? 'Post restored' : 'Reports dismissed');
  const removeAction = useApiAction(removePost, 'Post removed');
  const isPending = restoreAction.isPending || removeAction.isPending;
  const input = { params: { id: post.id } };

  function handleRemoveConfirm(): void {
    setIsConfirmOpen(false);
    removeAction.mutate(input);
  }

  return (
    <Stack direction="row" spacing={1}>
      <Button
        size="small"
        variant="outlined"
        disabled={isPending}
        onClick={() => restoreAction.mutate(input)}
      >
        {post.isHidden ? 'Restore' : 'Keep'}
      </Button>
      <Button
        size="small"
        variant="outlined"
        color="error"
        disabled={isPending}
        onClick={() => setIsConfirmOpen(true)}
      >
        Remove
      </Button>
      <Confirm
        isOpen={isConfirmOpen}
        title="Remove this post?"
        content="Its text is deleted for good. Other people's replies stay."
        confirm="Remove post"
        confirmColor="warning"
        onConfirm={handleRemoveConfirm}
        onClose={() => setIsConfirmOpen(false)}
      />
    </Stack>
  );
}
