import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Loaded } from '@/components/ui/loaded';
import { Point } from '@/components/ui/point';
import { ProgressBar } from '@/components/ui/progress-bar';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { FileOfSet } from '@/domain/backup-status';
import { messageFor } from '@/domain/errors/user-error';
import { formatBytes } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useLibraryStats } from '@/hooks/use-documents';
import { t } from '@/i18n';

export function SaveToFileScreen() {
  const { fileSaver } = useApp();
  const isUnderWay = useStore(fileSaver.state, (state) => 'file' in state);
  useEffect(() => () => void fileSaver.cancel(), [fileSaver]);

  return (
    <PushedScreen title={t('Save to a file')}>
      <LeaveGuard
        when={isUnderWay}
        title={t('Stop saving?')}
        message={t('Some of your documents are not in a file yet.')}
        cancelLabel={t('Keep saving')}
        confirmLabel={t('Stop')}
      />
      <ScrollBody>
        <SaveStep />
      </ScrollBody>
    </PushedScreen>
  );
}

function Choices({ documents, bytes }: { documents: number; bytes: number }) {
  const { fileSaver, lock, settings } = useApp();
  const save = useAction(async (start: () => Promise<void>) => {
    if (
      !settings.getState().lockEnabled ||
      (await lock.confirmOwner(t('Save everything to a file')))
    )
      await start();
  });

  if (documents === 0)
    return <EmptyState icon="archive-outline" message={t('There are no documents to save yet.')} />;
  return (
    <>
      <Card>
        <Point
          icon="archive-outline"
          title={t(
            '{count, plural, one {# document, about {size}} other {# documents, about {size}}}',
            { count: documents, size: formatBytes(bytes) },
          )}
          detail={t(
            'It is an ordinary ZIP file. Any computer opens it, and Paperpeti restores it on any phone.',
          )}
        />
        <Point
          icon="phone-portrait-outline"
          title={t('Keep it away from this phone')}
          detail={t('Put it in Google Drive or iCloud, or on a pen drive or a laptop.')}
        />
        <Point
          icon="eye-outline"
          title={t('Whoever has the file can read it')}
          detail={t('It has no password, and covered areas are not hidden in it.')}
        />
      </Card>
      <Button
        icon="share-outline"
        label={t('Send to an app')}
        onPress={() => save.run(fileSaver.share)}
      />
      <Button
        kind="secondary"
        icon="folder-outline"
        label={t('Save in a folder')}
        onPress={() => save.run(() => fileSaver.saveToFolder())}
      />
    </>
  );
}

const describeFile = ({ number, total }: FileOfSet) =>
  total > 1 ? t('File {number} of {total}', { number, total }) : undefined;

function SaveStep() {
  const { fileSaver } = useApp();
  const navigation = useNavigation();
  const state = useStore(fileSaver.state);
  const stats = useLibraryStats();

  switch (state.phase) {
    case 'idle':
    case 'failed':
      return (
        <>
          {state.phase === 'failed' && (
            <ErrorBanner message={messageFor(state.failure.code, state.failure.values)} />
          )}
          <Loaded query={stats}>
            {({ documents, bytes }) => <Choices documents={documents} bytes={bytes} />}
          </Loaded>
        </>
      );
    case 'saving':
      return (
        <Card>
          <Point
            icon="archive-outline"
            title={t('Making your file')}
            detail={describeFile(state.file)}
          />
          <ProgressBar
            label={t('Making your file')}
            done={state.bytesDone}
            total={state.bytesTotal}
          />
          <Button kind="secondary" label={t('Cancel')} onPress={() => void fileSaver.cancel()} />
        </Card>
      );
    case 'shared':
      return (
        <Card>
          <Point
            icon="help-circle-outline"
            title={t('Did the other app take the file?')}
            detail={describeFile(state.file)}
          />
          <Button
            label={
              state.file.number < state.file.total ? t('Yes, make the next') : t('Yes, it is saved')
            }
            onPress={() => fileSaver.answer(true)}
          />
          <Button
            kind="secondary"
            label={t('No, send it again')}
            onPress={() => fileSaver.answer(false)}
          />
        </Card>
      );
    case 'done':
      return (
        <>
          <Card>
            <Point
              icon="checkmark-circle-outline"
              tone="success"
              title={t('{count, plural, one {# document saved} other {# documents saved}}', {
                count: state.documents,
              })}
              detail={t(
                '{count, plural, =1 {What you add from now on is not in the file, so save again now and then.} other {Keep all # files. What you add from now on is not in them, so save again now and then.}}',
                { count: state.files },
              )}
            />
          </Card>
          {state.pagesLeftOut > 0 && (
            <ErrorBanner
              message={t(
                '{count, plural, one {# page is missing or damaged on this phone, and was left out.} other {# pages are missing or damaged on this phone, and were left out.}}',
                { count: state.pagesLeftOut },
              )}
            />
          )}
          <Button label={t('Done')} onPress={() => navigation.goBack()} />
        </>
      );
  }
}
