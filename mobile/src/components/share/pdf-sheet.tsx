import { useState } from 'react';
import { useApp } from '@/hooks/use-app';
import { SwitchRow } from '../ui/menu-row';
import { SizedShareSheet } from './sized-share-sheet';

interface Props {
  ids: string[];
  severalPages: boolean;
}

export function PdfSheet({ ids, severalPages }: Props) {
  const { pageSharing } = useApp();
  const [bothSidesOnOneSheet, setBothSides] = useState(false);
  return (
    <SizedShareSheet
      title="Share as PDF"
      variant={[ids, bothSidesOnOneSheet]}
      prepare={(options) => pageSharing.preparePdf(ids, { ...options, bothSidesOnOneSheet })}
    >
      {severalPages && (
        <SwitchRow
          label="Both sides on one sheet"
          hint="For the front and back of an ID"
          on={bothSidesOnOneSheet}
          onChange={setBothSides}
        />
      )}
    </SizedShareSheet>
  );
}
