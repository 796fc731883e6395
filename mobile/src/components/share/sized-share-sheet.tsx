import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { countOf, formatBytes } from '@/domain/numbers';
import type { PreparedFile } from '@/export/page-sharing';
import type { FitOptions } from '@/export/pdf/fit-pages';
import { SIZE_LIMITS } from '@/export/pdf/size-limit';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Chip, ChipWrap } from '../ui/chip';
import { ErrorText, Field } from '../ui/field';
import { Column } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { useOwnLayer } from '../ui/overlay-layer';
import { ProgressBar } from '../ui/progress-bar';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { PREVIEW_EDGE, SheetPreview } from './sheet-preview';

const NO_LIMIT = { label: 'No limit', bytes: Infinity };

interface Props {
  title: string;
  prepare: (options: FitOptions) => Promise<PreparedFile>;
  /** Further choices. The file is made again whenever `variant` changes. */
  children?: ReactNode;
  variant?: unknown;
}

/** Makes a file within a size limit, and shows its real size and look before it is shared. */
export function SizedShareSheet({ title, prepare, children, variant }: Props) {
  const { sharing } = useApp().services;
  const { close } = useOwnLayer();
  const [limit, setLimit] = useState(NO_LIMIT);
  const [progress, setProgress] = useState(0);

  const preparation = useQuery({
    queryKey: ['share', title, limit.label, variant],
    queryFn: ({ signal }) => {
      setProgress(0);
      return prepare({ maxBytes: limit.bytes, onProgress: setProgress, signal });
    },
  });
  const share = useAttempt(({ file }: PreparedFile) => sharing.share(file).then(close));
  const prepared = preparation.data;
  const size = formatBytes(prepared?.file.bytes.length ?? 0);

  const footer = (
    <>
      <ErrorText>{share.error}</ErrorText>
      {prepared?.fits === false && (
        <ErrorBanner
          message={`It would be unreadable at ${limit.label}. The smallest readable size is ${size}.`}
        />
      )}
      <Button
        icon="share-outline"
        label={prepared ? `Share ${size}` : 'Share'}
        busy={share.busy || preparation.isPending}
        disabled={!prepared}
        onPress={() => prepared && share.run(prepared)}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      <Column style={styles.stage}>
        <Loaded query={preparation}>
          {({ file, preview, sheetCount }) => (
            <>
              <SheetPreview sheet={preview} />
              <Text kind="meta" tone="muted" centred>
                {file.name} · {countOf(sheetCount, 'page')}
              </Text>
            </>
          )}
        </Loaded>
        {preparation.isPending && <ProgressBar label="Making the file" done={progress} total={1} />}
      </Column>
      <Field label="Size limit">
        <ChipWrap>
          {[...SIZE_LIMITS, NO_LIMIT].map((each) => (
            <Chip
              key={each.label}
              label={each.label}
              active={each === limit}
              onPress={() => setLimit(each)}
            />
          ))}
        </ChipWrap>
      </Field>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: PREVIEW_EDGE + SPACE.xl, justifyContent: 'center' },
});
