/** The Paywall's content for an account that already has Pro. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Avatar } from '../person/Avatar';
import { LegalLinks } from '../settings/LegalLinks';
import { Card, Intro, ScrollBody } from '../ui';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { ProBenefits } from './ProBenefits';

export function ProMembership(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScrollBody>
      <Avatar person={user} size={72} />
      <Intro title={t('paywall.member.title')} message={t('paywall.member.message')} />
      <ProBenefits />
      <Card isDense>
        <ManageSubscriptionRow />
      </Card>
      <LegalLinks />
    </ScrollBody>
  );
}
