import AlbumIcon from '@mui/icons-material/Album';
import { Avatar, Button, Stack, Typography } from '@mui/material';
import type { Reply } from '@runback/core/api/route';
import { MAX_UPLOAD_BYTES, uploadMedia } from '@runback/core/api/system';
import { useMutation } from '@tanstack/react-query';
import { type ChangeEvent, type ReactElement, useRef } from 'react';
import { useInput } from 'react-admin';
import { sendRequest } from '../api/client';

export const UPLOAD_MUTATION_KEY = ['upload'];

const MEDIA_KINDS = {
  image: { noun: 'cover', accept: '.jpg,.jpeg,.png,.webp', wrongKindMessage: 'A cover must be an image.' },
  audio: { noun: 'preview', accept: '.mp3,.m4a,.aac,.wav', wrongKindMessage: 'A preview must be audio.' },
};

interface MediaInputProps {
  /** The form field that holds the media path. */
  source: string;
  kind: keyof typeof MEDIA_KINDS;
}

async function uploadFile(file: File, kind: MediaInputProps['kind']): Promise<string> {
  if (file.size > MAX_UPLOAD_BYTES)
    throw new Error(`A file can be at most ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
  const body = new FormData();
  body.set('file', file);
  const stored = await sendRequest<Reply<typeof uploadMedia>>(uploadMedia.method, uploadMedia.path, body);
  if (stored.kind !== kind) throw new Error(MEDIA_KINDS[kind].wrongKindMessage);
  return stored.path;
}

/** Uploads a cover or a preview as soon as it is chosen, so that a refusal appears beside the field. */
export function MediaInput({ source, kind }: MediaInputProps): ReactElement {
  const { field } = useInput({ source });
  const fileInput = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: File) => uploadFile(file, kind),
    onSuccess: (uploadedPath) => field.onChange(uploadedPath),
  });
  const path = (field.value as string) || undefined;
  const { noun, accept } = MEDIA_KINDS[kind];

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file);
    // Without the reset, choosing the same file again fires no event.
    target.value = '';
  }

  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', my: 1 }}>
      {kind === 'image' && (
        <Avatar variant="rounded" alt="Cover" src={path} sx={{ width: 96, height: 96 }}>
          <AlbumIcon fontSize="large" />
        </Avatar>
      )}
      {kind === 'audio' && path && <audio controls preload="none" src={path} style={{ height: 36 }} />}
      <input
        ref={fileInput}
        hidden
        type="file"
        accept={accept}
        aria-label={`${noun} file`}
        onChange={handleFileChange}
      />
      <Button size="small" loading={upload.isPending} onClick={() => fileInput.current?.click()}>
        {path ? 'Replace' : 'Add'} {noun}
      </Button>
      {path && (
        <Button size="small" color="inherit" onClick={() => field.onChange(null)}>
          Remove {noun}
        </Button>
      )}
      {upload.error && (
        <Typography role="alert" variant="body2" color="error">
          {upload.error.message}
        </Typography>
      )}
    </Stack>
  );
}
