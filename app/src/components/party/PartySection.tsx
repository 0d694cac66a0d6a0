import { useNavigation } from '@react-navigation/native';
import { listParties } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { getErrorMessage } from '../../utils/errorMessage';
import { Column, Notice, Section, Text, TextButton } from '../ui';
import { PartyCard } from './PartyCard';

/** Discover's list of the user's parties, invitations and the next release parties. */
export function PartySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: parties, error, refetch } = useApiQuery(listParties, {}, ALWAYS_STALE);

  return (
    <Section
      title={t('party.sectionTitle')}
      accessory={<TextButton label={t('party.join.open')} onPress={() => navigation.navigate('PartyCode')} />}
    >
      <Column gap="sm">
        {parties?.map((party) => (
          <PartyCard key={party.id} party={party} />
        ))}
        {!parties?.length && !error && <Text variant="caption">{t('party.empty')}</Text>}
        {!parties?.length && error && (
          <Notice
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        )}
      </Column>
    </Section>
  );
}
