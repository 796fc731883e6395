import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { visiblePart } from '@/domain/covers';
import type { DocumentRecord, Page } from '@/domain/document';
import { formatBytes } from '@/domain/numbers';
import type { PreparedFile, ShareOptions } from '@/export/page-sharing';
import { useAttempt } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { usePreparedFile } from '@/hooks/use-sharing';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/field';
import { LeaveGuard } from '../ui/leave-guard';
import { MenuRow, SwitchRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { PushedScreen } from '../ui/pushed-screen';
import { ScrollBody } from '../ui/scroll-body';
import { FilePreview } from './file-preview';
import { SizeLimitField, TooSmallBanner } from './size-limit-field';
import { StampSheet } from './stamp-sheet';

const DEFAULTS = { maxBytes: Infinity, bothSides: false, uncovered: false, stamp: '' };

interface Props {
  title: string;
  records: DocumentRecord[];
  /** The pages that go into the file. */
  pagesIn: (bothSides: boolean) => Page[];
  /** Left out where there is no second side. */
  bothSidesLabel?: string;
  prepare: (options: ShareOptions) => Promise<PreparedFile>;
  onShared?: () => void;
}

/** Makes a file as the user chooses, and shows its real size and look before it is shared. */
export function ShareForm({ title, records, pagesIn, bothSidesLabel, prepare, onShared }: Props) {
  const { sharing } = useApp().services;
  const navigation = useNavigation();
  const { show } = useOverlays();
  const [choices, setChoices] = useState(DEFAULTS);
  const [wantedSheet, setWantedSheet] = useState(0);
  const [unsentStamp, setUnsentStamp] = useState('');
  const choose = (changes: Partial<typeof DEFAULTS>) =>
    setChoices((old) => ({ ...old, ...changes }));

  const versions = records.map(({ id, updatedAt, pages }) => [id, updatedAt, pages]);
  const preparation = usePreparedFile([versions, choices], (options) =>
    prepare({ ...options, ...choices }),
  );
  const { query, readableBytes } = preparation;
  const prepared = query.data?.();
  const sheetIndex = Math.min(wantedSheet, (prepared?.sheets.length ?? 1) - 1);

  const share = useAttempt(async () => {
    if (!prepared) return;
    await sharing.share(prepared.file);
    // Sending a page uncovered is a choice each time.
    choose({ uncovered: false });
    setUnsentStamp('');
    onShared?.();
  });

  const pages = pagesIn(choices.bothSides);
  const hasCovers = pages.some(({ covers }) => covers?.some(visiblePart));

  function coverPageInView() {
    const pageId = (prepared?.sheets[sheetIndex]?.pages[0] ?? pages[0])?.id;
    const record = records.find((each) => each.pages.some(({ id }) => id === pageId));
    if (!record || !pageId) return;
    choose({ uncovered: false });
    navigation.navigate('CoverPage', { id: record.id, pageId });
  }

  const askForStamp = () =>
    show(
      <StampSheet
        initialText={unsentStamp || choices.stamp}
        onType={setUnsentStamp}
        onChange={(stamp) => choose({ stamp })}
      />,
    );

  const size = formatBytes(prepared?.file.bytes.length ?? 0);
  const limit = { limit: choices.maxBytes, onChange: (maxBytes: number) => choose({ maxBytes }) };
  const footer = (
    <>
      <ErrorText>{share.error}</ErrorText>
      <Button
        icon="share-outline"
        label={prepared ? t('Share {size}', { size }) : t('Share')}
        busy={share.busy || !(prepared ?? query.error)}
        disabled={!prepared}
        onPress={share.run}
      />
    </>
  );

  return (
    <PushedScreen title={title} footer={footer}>
      <LeaveGuard
        when={unsentStamp !== ''}
        title={t('Discard this stamp?')}
        message={t('It has not been shared. Your documents stay as they are.')}
      />
      <ScrollBody>
        <FilePreview preparation={preparation} index={sheetIndex} onIndexChange={setWantedSheet} />
        <View style={styles.limits}>
          <SizeLimitField {...limit} />
        </View>
        {readableBytes !== null && (
          <TooSmallBanner {...limit} readableBytes={readableBytes} error={query.error} />
        )}
        {hasCovers && (
          <SwitchRow
            icon="shield-checkmark-outline"
            label={t('Send it covered')}
            hint={choices.uncovered ? t('This copy will show everything') : undefined}
            on={!choices.uncovered}
            onChange={(covered) => choose({ uncovered: !covered })}
          />
        )}
        <MenuRow
          icon="eye-off-outline"
          label={hasCovers ? t('Change what is covered') : t('Cover part of a page')}
          onPress={coverPageInView}
        />
        <MenuRow
          icon="text-outline"
          label={t('Purpose stamp')}
          hint={choices.stamp}
          onPress={askForStamp}
        />
        {bothSidesLabel && (
          <SwitchRow
            icon="card-outline"
            label={bothSidesLabel}
            hint={t('For the front and back of an ID')}
            on={choices.bothSides}
            onChange={(bothSides) => choose({ bothSides })}
          />
        )}
      </ScrollBody>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  limits: { paddingHorizontal: SPACE.s },
});
