import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { describeError } from '@/domain/problem';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function StartupProblemScreen({ error, onRetry }: Props) {
  const advice = describeError(error, 'Try again, and restart the phone if that does not help.');
  return (
    <BrandScreen
      title="Your papers could not be opened"
      message={`Nothing has been deleted. ${advice}`}
    >
      <Button label="Retry" onPress={onRetry} />
    </BrandScreen>
  );
}
