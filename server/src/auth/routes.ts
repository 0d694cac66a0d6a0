/** Signing in by a mailed code or with Apple, and signing out. */
import { requestCode, signOut, verifyCode } from '@runback/core/api/account';
import { findOrCreateUser, readMe } from '../account/users';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { badInput, Refusal } from '../http/refusal';
import { registerAppleRoutes } from './appleRoutes';
import { CODE_MINUTES, issueCode, redeemCode } from './codes';
import { openSession, revokeSession } from './sessions';

export const authFeature: Feature = async (host) => {
  const { db, pool, services, handle, whenDue } = host;
  const limitClient = hourlyLimit(pool, 'sign-in codes from this network', 300);
  const limitAddress = hourlyLimit(pool, 'sign-in codes for this address', 5);

  handle(requestCode, async ({ body: { email }, now, request }) => {
    await limitClient(request.ip);
    await limitAddress(email);
    const code = await issueCode(db, email, now);
    try {
      await services.mailer.send({
        to: email,
        subject: `${code} is your Runback code`,
        text: `Enter ${code} in Runback to sign in. It works once, for ${CODE_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this mail.\n`,
      });
    } catch (error) {
      request.log.error(`The mail server did not take a sign-in mail: ${String(error)}`);
      throw new Refusal(503, 'mail_failed', "We couldn't send the code. Check the address and try again.");
    }
    return { expiresInMinutes: CODE_MINUTES };
  });

  handle(verifyCode, async ({ body: { email, code }, now }) => {
    if (!(await redeemCode(db, email, code, now))) {
      throw badInput('That code is wrong or has expired. Try again, or ask for a new one.', 'wrong_code');
    }
    const id = await findOrCreateUser(db, email, now);
    return { token: await openSession(db, id, now), user: await readMe(db, { id, now }) };
  });

  await registerAppleRoutes(host);

  handle(signOut, ({ session }) => revokeSession(db, session));

  whenDue((now) => db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute());
  whenDue((now) => db.deleteFrom('sessions').where('expires_at', '<=', now).execute());
};
