import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSignOut } from '../../hooks/useSignOut';
import { colors } from '../../theme';
import { Card, Confirmation, Icon, LinkRow, ListRow, Section } from '../ui';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  const confirmation = useDisclosure();

  return (
    <Section title={t('settings.account')}>
      <Card isDense>
        <ListRow
          title={t('settings.signOut')}
          subtitle={email ?? t('settings.signedInWithApple')}
          leading={<Icon name="log-out-outline" color={colors.textSecondary} />}
          trailing={signOut.isPending && <ActivityIndicator color={colors.accent} aria-hidden />}
          onPress={signOut.isPending ? undefined : confirmation.onOpen}
        />
        <LinkRow
          icon="trash-outline"
          iconColor={colors.danger}
          title={t('deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Confirmation
        {...confirmation}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut.mutate}
      />
    </Section>
  );
}
