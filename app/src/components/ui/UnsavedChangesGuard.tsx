import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Confirmation } from './Confirmation';

/** While `hasChanges` is true, asks before the back button, gesture or key removes the screen. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    confirmation.onOpen();
  });

  return (
    <Confirmation
      {...confirmation}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
