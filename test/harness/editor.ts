import type { Listener } from '@runback/dev/server/apiClient';
import type { World } from './world';

/** Opens a session for an account with the editor role, creating the account on first use. */
export async function createEditor(world: World): Promise<Listener> {
  const editor = await world.listener({ handle: 'editor' });
  await world.query('update users set is_editor = true where id = $1', editor.id);
  return editor;
}
