import type { ComponentProps } from 'react';
import { t } from '@/i18n';
import { EmptyState } from './empty-state';
import { Loaded } from './loaded';
import { PushedScreen } from './pushed-screen';
import { ScrollBody } from './scroll-body';

interface Props {
  title: string;
  query: ComponentProps<typeof Loaded>['query'];
}

/** Stands in for a screen whose subject is still loading, failed to load, or no longer exists. */
export function PendingScreen({ title, query }: Props) {
  return (
    <PushedScreen title={title}>
      <ScrollBody>
        <Loaded query={query}>
          {() => <EmptyState icon="trash-outline" message={t('This is no longer here.')} />}
        </Loaded>
      </ScrollBody>
    </PushedScreen>
  );
}
