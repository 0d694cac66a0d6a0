import { blockUser } from '@runback/core/api/people';
import type { Person } from '@runback/core/api/shapes';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../components/ui';
import { showToast } from '../services/toasts';
import { getDisplayName } from '../utils/displayName';
import { useApiMutation } from './useApiMutation';

/** Returns a function that builds the "Block" item of a `MenuSheet` for a person. */
export function useBlockMenuItem(): (person: Person) => MenuItem {
  const { t } = useTranslation();
  const blockMutation = useApiMutation(blockUser, { onSuccess: () => showToast(t('people.blocked')) });
  return (person) => {
    const name = getDisplayName(person);
    return {
      icon: 'ban-outline',
      label: t('people.blockName', { name }),
      confirmation: {
        title: t('people.blockTitle', { name }),
        message: t('people.blockMessage'),
        confirmLabel: t('people.block'),
      },
      onSelect: () => blockMutation.mutate({ params: { id: person.id } }),
    };
  };
}
