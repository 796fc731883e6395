import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { errorMessage } from '@/domain/errors/user-error';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: Props) {
  const advice = errorMessage(error, 'Try again, and restart the phone if that does not help.');
  return (
    <BrandScreen
      title="Your papers could not be opened"
      message={`Nothing has been deleted. ${advice}`}
    >
      <Button label="Retry" onPress={onRetry} />
    </BrandScreen>
  );
}
