import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Confirmation, LinkRow, Screen, ScrollBody } from '../../components/ui';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSignOut } from '../../hooks/useSignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const confirmation = useDisclosure();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card isDense>
          <LinkRow
            icon="swap-vertical-outline"
            title={t('csv.title')}
            onPress={() => navigation.navigate('ImportExport')}
          />
        </Card>
        <Button
          variant="secondary"
          label={t('settings.signOut')}
          isLoading={signOut.isPending}
          onPress={confirmation.onOpen}
        />
      </ScrollBody>
      <Confirmation
        {...confirmation}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut.mutate}
      />
    </Screen>
  );
}
