import { useState } from 'react';
import { formatDay } from '@/domain/day';
import { normaliseLine } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import { inEnglish, t } from '@/i18n';
import { Button } from '../ui/button';
import { Chip, ChipWrap } from '../ui/chip';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';
import { SideBySide } from '../ui/side-by-side';
import { TextField } from '../ui/text-field';

/** Any longer, and it would hide the page that it is written over. */
const LONGEST_STAMP = 80;

interface Props {
  initialText: string;
  /** Hears of every change, so that closing the sheet loses nothing. */
  onType: (text: string) => void;
  onChange: (stamp: string) => void;
}

export function StampSheet({ initialText, onType, onChange }: Props) {
  const { close } = useOwnLayer();
  const [text, setText] = useState(initialText);
  const today = useToday();
  const date = inEnglish(() => formatDay(today));

  // The stamps themselves are in English, which a clerk anywhere can read.
  const suggestions = [
    { label: t('Hotel'), words: `For hotel check-in only, ${date}` as const },
    { label: t('Bank'), words: `For bank KYC only, ${date}` as const },
    { label: t('SIM card'), words: `For a SIM card only, ${date}` as const },
    { label: t('Renting'), words: `For a rent agreement only, ${date}` as const },
    { label: t('Insurance'), words: `For an insurance claim only, ${date}` as const },
  ];

  function write(words: string) {
    setText(words);
    onType(words);
  }

  function finish(words: string) {
    onType(words);
    onChange(normaliseLine(words));
    close();
  }

  const footer = (
    <SideBySide>
      <Button stretch kind="secondary" label={t('No stamp')} onPress={() => finish('')} />
      <Button stretch label={t('Stamp it')} onPress={() => finish(text)} />
    </SideBySide>
  );

  return (
    <Sheet title={t('Purpose stamp')} footer={footer}>
      <ChipWrap>
        {suggestions.map(({ label, words }) => (
          <Chip key={label} label={label} active={text === words} onPress={() => write(words)} />
        ))}
      </ChipWrap>
      <TextField
        label={t('What this copy is for')}
        hint={t('It is written across each page, so the copy is of little use for anything else.')}
        value={text}
        maxLength={LONGEST_STAMP}
        returnKeyType="done"
        onChangeText={write}
        onSubmitEditing={() => finish(text)}
      />
    </Sheet>
  );
}
