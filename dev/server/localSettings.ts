import type { Settings } from '@runback/server/settings';

/** Settings for a server on this machine. */
export function localSettings(
  given: Pick<Settings, 'DATABASE_URL' | 'SMTP_URL' | 'MEDIA_DIR'> & Partial<Settings>,
): Settings {
  const { HOST = '127.0.0.1', PORT = 0 } = given;
  const url = `http://${HOST}:${PORT}`;
  return {
    MAIL_FROM: 'Runback <hello@runback.test>',
    PUBLIC_URL: url,
    TERMS_URL: `${url}/dev#terms`,
    PRIVACY_URL: `${url}/dev#privacy`,
    SUPPORT_URL: `${url}/dev#support`,
    LOG_LEVEL: 'warn',
    HOST,
    PORT,
    ...given,
  };
}
