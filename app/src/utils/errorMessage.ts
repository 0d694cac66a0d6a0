import { t } from 'i18next';
import { ApiError } from '../services/api/apiError';

/** Returns user-facing text for `error`. A code with no translation uses the server's message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError)
    return t(`errors.${error.code}`, { defaultValue: '{{message}}', message: error.message });
  return t('errors.unexpected');
}
