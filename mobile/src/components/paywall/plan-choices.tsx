import { yearlySaving } from '@/domain/entitlement';
import type { Plan } from '@/services/billing';
import { ChoiceRow } from '../ui/menu-row';

export const PLAN_WORDS = {
  month: {
    name: () => 'Monthly plan',
    cost: (price: string) => `${price} a month`,
    buy: (price: string) => `Buy for ${price} a month`,
  },
  year: {
    name: () => 'Yearly plan',
    cost: (price: string) => `${price} a year`,
    buy: (price: string) => `Buy for ${price} a year`,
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
          badge={plan === yearly && percent > 0 ? `Save ${percent}%` : undefined}
          chosen={plan === chosen}
          onPress={() => onChoose(plan.period)}
        />
      ),
  );
}
