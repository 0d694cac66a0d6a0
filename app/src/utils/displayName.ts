import type { Person } from '@runback/core/api/shapes';
import { t } from 'i18next';

/** `person` is `null` for a deleted account, and its handle is `null` before onboarding. */
export function getDisplayName(person: Person | null): string {
  if (!person) return t('people.deleted');
  return person.handle ?? t('people.unnamed');
}
