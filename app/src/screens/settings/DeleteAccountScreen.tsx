import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManageSubscriptionRow } from '../../components/pro/ManageSubscriptionRow';
import { useDeleteAccount } from '../../components/settings/useDeleteAccount';
import {
  Button,
  Card,
  Confirmation,
  Intro,
  LinkRow,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const deletion = useDeleteAccount();
  const confirmation = useDisclosure();

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={
        <Button
          size="large"
          variant="danger"
          label={t('deleteAccount.submit')}
          requiresNetwork
          isLoading={deletion.isPending}
          onPress={confirmation.onOpen}
        />
      }
    >
      <ScrollBody>
        <Intro title={t('deleteAccount.headline')} message={t('deleteAccount.removed')} />
        <Text color={colors.textSecondary}>{t('deleteAccount.kept')}</Text>
        {user.isPro && (
          <Notice
            icon="warning-outline"
            iconColor={colors.warning}
            message={t('deleteAccount.billingContinues')}
          />
        )}
        <Card isDense>
          {user.isPro && <ManageSubscriptionRow />}
          <LinkRow
            icon="download-outline"
            title={t('deleteAccount.exportFirst')}
            onPress={() => navigation.navigate('ImportExport')}
          />
        </Card>
      </ScrollBody>
      <Confirmation
        {...confirmation}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage', { name: getDisplayName(user) })}
        confirmLabel={t('deleteAccount.confirm')}
        onConfirm={deletion.mutate}
      />
    </Screen>
  );
}
