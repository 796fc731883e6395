import { yearlySaving } from '@/domain/entitlement';
import { t } from '@/i18n';
import type { Plan } from '@/services/billing';
import { ChoiceRow } from '../ui/menu-row';

export const PLAN_WORDS = {
  month: {
    name: () => t('Monthly plan'),
    cost: (price: string) => t('{price} a month', { price }),
    buy: (price: string) => t('Buy for {price} a month', { price }),
  },
  year: {
    name: () => t('Yearly plan'),
    cost: (price: string) => t('{price} a year', { price }),
    buy: (price: string) => t('Buy for {price} a year', { price }),
  },
};

interface Props {
  plans: Plan[];
  chosen: Plan | undefined;
  onChoose: (period: Plan['period']) => void;
}

export function PlanChoices({ plans, chosen, onChoose }: Props) {
  const yearly = plans.find(({ period }) => period === 'year');
  const monthly = plans.find(({ period }) => period === 'month');
  const percent = yearly && monthly ? yearlySaving(yearly.amount, monthly.amount) : 0;

  return [yearly, monthly].map(
    (plan) =>
      plan && (
        <ChoiceRow
          key={plan.productId}
          label={PLAN_WORDS[plan.period].cost(plan.price)}
          hint={PLAN_WORDS[plan.period].name()}
          badge={plan === yearly && percent > 0 ? t('Save {percent}%', { percent }) : undefined}
          chosen={plan === chosen}
          onPress={() => onChoose(plan.period)}
        />
      ),
  );
}
