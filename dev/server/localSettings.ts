import type { Settings } from '@runback/server/settings';

/** Settings for a server on this machine. */
export function localSettings(
  given: Pick<Settings, 'DATABASE_URL' | 'SMTP_URL' | 'MEDIA_DIR'> & Partial<Settings>,
): Settings {
  const { HOST = '127.0.0.1', PORT = 0 } = given;
  return {
    MAIL_FROM: 'Runback <hello@runback.test>',
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    LOG_LEVEL: 'warn',
    HOST,
    PORT,
    ...given,
  };
}
