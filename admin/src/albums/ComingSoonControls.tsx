/** The controls in a row of Coming soon. Their clicks must not reach the row, which opens the album. */
import { Button, Switch, Typography } from '@mui/material';
import { type AlbumRow, updateAlbum } from '@runback/core/api/console';
import { type MouseEvent, type ReactElement, useState } from 'react';
import { Confirm } from 'react-admin';
import { useApiAction } from '../api/useApiAction';

export function ListedSwitch({ album }: { album: AlbumRow }): ReactElement {
  const update = useApiAction(updateAlbum, 'Saved');
  return (
    <Switch
      checked={album.isListed}
      disabled={update.isPending}
      slotProps={{ input: { role: 'switch', 'aria-label': `Show ${album.title} on Discover` } }}
      onClick={(event) => event.stopPropagation()}
      onChange={(_event, isListed) => update.mutate({ params: { id: album.id }, body: { isListed } })}
    />
  );
}

export function MarkReleasedButton({ album }: { album: AlbumRow }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const release = useApiAction(updateAlbum, 'Released. The alerts are on their way.');

  function handleClick(event: MouseEvent): void {
    event.stopPropagation();
    setIsConfirming(true);
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    release.mutate({ params: { id: album.id }, body: { status: 'released' } });
  }

  if (album.trackCount === 0) {
    return (
      <Typography variant="body2" color="textSecondary">
        Needs tracks
      </Typography>
    );
  }
  return (
    <>
      <Button size="small" loading={release.isPending} onClick={handleClick}>
        Mark released
      </Button>
      <Confirm
        isOpen={isConfirming}
        title="Mark as released?"
        content={
          <Typography>
            {album.title} can then be rated, and everyone who is waiting for it is told. Alerts cannot be
            taken back.
          </Typography>
        }
        confirm="Mark released"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
