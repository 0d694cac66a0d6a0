import { useNavigation } from '@react-navigation/native';
import { getMyInvite } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinCodeCard } from '../../components/invite/JoinCodeCard';
import { JoinCodeForm } from '../../components/invite/JoinCodeForm';
import { PageSkeleton, QueryScrollView, Screen, Text } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { colors } from '../../theme';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteQuery = useApiQuery(getMyInvite, {});
  return (
    <Screen title={t('invite.title')}>
      <QueryScrollView query={inviteQuery} skeleton={<PageSkeleton imageSize={176} />}>
        {(invite) => (
          <>
            <Text color={colors.textSecondary} align="center">
              {t('invite.message')}
            </Text>
            <JoinCodeCard {...invite} shareMessage={t('invite.shareMessage')} />
            <JoinCodeForm
              label={t('invite.codeField')}
              onSubmit={(code) => navigation.navigate('AcceptInvite', { code })}
            />
          </>
        )}
      </QueryScrollView>
    </Screen>
  );
}
