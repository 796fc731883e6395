import { useState } from 'react';
import { PlanChoices, PLAN_WORDS } from '@/components/paywall/plan-choices';
import { PremiumBenefits } from '@/components/paywall/premium-benefits';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Footnote } from '@/components/ui/section-title';
import { UserError } from '@/domain/errors/user-error';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { useLargeText } from '@/hooks/use-large-text';
import { usePlans, usePremiumStatus } from '@/hooks/use-premium';
import { t } from '@/i18n';
import type { Plan } from '@/services/billing';

export function PaywallScreen() {
  const { premium, toasts } = useApp();
  const finish = useFinishScreen();
  const active = usePremiumStatus() === 'active';
  const largeText = useLargeText();
  const plans = usePlans();
  const [period, setPeriod] = useState<Plan['period']>('year');
  const chosen = plans.data?.find((plan) => plan.period === period) ?? plans.data?.[0];

  function welcome() {
    toasts.show(t('Premium is on'));
    finish();
  }

  const buy = useAttempt(async ({ productId }: Plan) => {
    if (await premium.buy(productId)) welcome();
  });
  const restore = useAttempt(async () => {
    buy.clearError();
    if (!(await premium.restorePurchases())) throw new UserError('no_subscription');
    welcome();
  });

  const buyButton = !active && (
    <Loaded query={plans}>
      {() =>
        chosen && (
          <Button
            label={PLAN_WORDS[chosen.period].buy(chosen.price)}
            busy={buy.busy}
            onPress={() => {
              restore.clearError();
              buy.run(chosen);
            }}
          />
        )
      }
    </Loaded>
  );

  // With large text, a pinned button would come into sight before the words about drives do.
  return (
    <PushedScreen title={t('Paperpeti Premium')} footer={!largeText && buyButton}>
      <ScrollBody>
        {active && (
          <Banner
            kind="tip"
            icon="star"
            message={t(
              'You have Premium. To change or cancel it, open Subscriptions in your app store.',
            )}
          />
        )}
        <PremiumBenefits />
        {!active && (
          <>
            <PlanChoices plans={plans.data ?? []} chosen={chosen} onChoose={setPeriod} />
            {largeText && buyButton}
            <ErrorBanner message={buy.error ?? restore.error} />
            <Button
              kind="link"
              label={t('Restore purchases')}
              busy={restore.busy}
              onPress={restore.run}
            />
          </>
        )}
        <Footnote>
          {t(
            'Renews until you cancel it in your app store. Your documents stay yours either way, and restoring a backup is always free.',
          )}
        </Footnote>
      </ScrollBody>
    </PushedScreen>
  );
}
