import type { Setback } from '@/domain/backup-status';
import { TroubleBanner } from '../backup/trouble-banner';
import { Banner } from '../ui/banner';

export function SetbackBanner({ setback, onRetry }: { setback: Setback; onRetry: () => void }) {
  if (setback.phase === 'paused' && setback.reason !== 'full') {
    return <TroubleBanner trouble={{ cause: setback.reason, message: setback.message }} />;
  }
  return (
    <Banner
      kind="error"
      message={setback.message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
