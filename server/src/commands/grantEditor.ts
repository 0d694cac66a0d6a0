/** `npm run editor:grant -- [--revoke] EMAIL` */
import { parseArgs } from 'node:util';
import { email as emailSchema } from '@runback/core/api/account';
import { findOrCreateUser } from '../account/users';
import { runCommand } from './runCommand';
import { withDatabase } from './withDatabase';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1) throw new Error('Usage: npm run editor:grant -- [--revoke] EMAIL');
  const isEditor = !values.revoke;

  await withDatabase(async (db) => {
    if (isEditor) await findOrCreateUser(db, email, new Date());
    await db
      .updateTable('users')
      .set({ is_editor: isEditor })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}`));
  });
  console.log(
    isEditor ? `${email} is an editor, and can sign in at /admin` : `${email} is no longer an editor`,
  );
});
