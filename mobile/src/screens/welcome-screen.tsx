import { useNavigation } from '@react-navigation/native';
import { BrandScreen } from '@/components/ui/brand-column';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Point } from '@/components/ui/point';
import { useChangeSettings } from '@/hooks/use-change-settings';

export function WelcomeScreen() {
  const navigation = useNavigation();
  const changeSettings = useChangeSettings();
  return (
    <BrandScreen
      title="Paperpeti"
      message="One box for your family's bills, receipts, tickets, warranties, IDs and medical papers."
    >
      <Card>
        <Point
          icon="lock-closed-outline"
          title="Private, and works offline"
          detail="No account needed. Nothing leaves this phone unless you share it or turn on backup."
        />
        <Point
          icon="phone-portrait-outline"
          title="Only on this phone"
          detail="A lost phone means lost papers, unless backup is on."
        />
      </Card>
      <Column>
        <Button label="Start" onPress={() => changeSettings({ welcomed: true })} />
        <Button
          kind="secondary"
          label="Restore from backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </Column>
    </BrandScreen>
  );
}
