import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { AlertPermissionHint } from './AlertPermissionHint';
import { AlertToggle } from './AlertToggle';

/** The main action of an announced album's page. The hint takes its own line in the wrapping row of buttons. */
export function NotifyButton({ album }: { album: Album }): ReactNode {
  return (
    <>
      <AlertPermissionHint albums={[album]} />
      <AlertToggle album={album} variant="primary" fill />
    </>
  );
}
