import { CURRENCIES } from '@/constants/currencies';
import { ChoiceRow } from '../ui/menu-row';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';

interface Props {
  title: string;
  chosen: string;
  onChoose: (code: string) => void;
}

export function CurrencySheet({ title, chosen, onChoose }: Props) {
  const { close } = useOwnLayer();

  function choose(code: string) {
    onChoose(code);
    close();
  }

  return (
    <Sheet title={title}>
      {CURRENCIES.map(({ code, name }) => (
        <ChoiceRow
          key={code}
          label={name()}
          value={code}
          chosen={code === chosen}
          onPress={() => choose(code)}
        />
      ))}
    </Sheet>
  );
}
