import AlbumIcon from '@mui/icons-material/Album';
import { Avatar, Stack, Typography } from '@mui/material';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactElement } from 'react';

export function AlbumSummary({ album }: { album: AlbumCard }): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Avatar variant="rounded" alt="" src={album.coverUrl ?? undefined}>
        <AlbumIcon />
      </Avatar>
      <div>
        <Typography variant="body2" sx={{ fontWeight: 600 }}>
          {album.title}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {album.artistCredit}
        </Typography>
      </div>
    </Stack>
  );
}
