import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/field';
import { Loaded } from '@/components/ui/loaded';
import { ChoiceRow } from '@/components/ui/menu-row';
import { Point } from '@/components/ui/point';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Footnote } from '@/components/ui/section-title';
import { WHICH_DRIVES } from '@/constants/drives';
import { UserError } from '@/domain/errors/user-error';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useFinishScreen } from '@/hooks/use-finish-screen';
import { usePlans, usePremiumStatus } from '@/hooks/use-premium';
import type { Plan } from '@/services/billing';

const PLAN_NAMES: Record<Plan['period'], string> = { month: 'Monthly plan', year: 'Yearly plan' };

export function PaywallScreen() {
  const { premium, toasts } = useApp();
  const finish = useFinishScreen();
  const active = usePremiumStatus() === 'active';
  const plans = usePlans();
  const [period, setPeriod] = useState<Plan['period']>('year');
  const chosen = plans.data?.find((plan) => plan.period === period) ?? plans.data?.[0];

  function welcome() {
    toasts.show('Premium is on');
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

  const footer = !active && (
    <>
      <ErrorText>{buy.error ?? restore.error}</ErrorText>
      {chosen && (
        <Button
          label={`Buy for ${chosen.price} a ${chosen.period}`}
          busy={buy.busy}
          onPress={() => buy.run(chosen)}
        />
      )}
      <Button kind="link" label="Restore purchases" busy={restore.busy} onPress={restore.run} />
    </>
  );

  return (
    <PushedScreen title="Paperpeti Premium" footer={footer}>
      <ScrollBody>
        {active && (
          <Banner
            kind="tip"
            icon="star"
            message="You have Premium. To change or cancel it, open Subscriptions in your app store."
          />
        )}
        <Card>
          <Point
            icon="cloud-upload-outline"
            title="Back up to your own drive"
            detail={WHICH_DRIVES}
          />
          <Point
            icon="options-outline"
            title="Advanced filters"
            detail="Narrow a search by amount, dates, folder and several tags at once."
          />
          <Point
            icon="download-outline"
            title="Export"
            detail="Send your results as CSV or JSON, ready for tax time."
          />
        </Card>
        {!active && (
          <Loaded query={plans}>
            {(offered) =>
              offered.map((plan) => (
                <ChoiceRow
                  key={plan.productId}
                  label={`${plan.price} a ${plan.period}`}
                  hint={PLAN_NAMES[plan.period]}
                  chosen={plan === chosen}
                  onPress={() => setPeriod(plan.period)}
                />
              ))
            }
          </Loaded>
        )}
        <Footnote>
          Renews until you cancel it in your app store. Your documents stay yours either way, and
          restoring a backup is always free.
        </Footnote>
      </ScrollBody>
    </PushedScreen>
  );
}
