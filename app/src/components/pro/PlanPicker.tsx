import { getYearlySavingPercent, type PlanId } from '@runback/core/pro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../services/interfaces/billing';
import { Column, Notice, RadioCard } from '../ui';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  if (plans.length === 0) return <Notice icon="storefront-outline" message={t('paywall.notOnSale')} />;

  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.price;
  const yearlyPrice = plans.find(({ id }) => id === 'yearly')?.price;
  const percent = monthlyPrice && yearlyPrice ? getYearlySavingPercent(monthlyPrice, yearlyPrice) : 0;

  return (
    <Column gap="sm" role="radiogroup" aria-label={t('paywall.planLabel')}>
      {plans.map(({ id, displayPrice }) => (
        <RadioCard
          key={id}
          title={t(`paywall.price.${id}`, { price: displayPrice })}
          description={
            id === 'yearly' && percent > 0
              ? t('paywall.yearlySaving', { percent })
              : t(`subscription.plan.${id}`)
          }
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </Column>
  );
}
