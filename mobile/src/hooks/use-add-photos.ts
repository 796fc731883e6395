import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { QueueOptions } from '@/documents/draft-pages';
import { errorMessage } from '@/domain/errors/user-error';
import { useAttempt } from './use-action';
import { useApp } from './use-app';

/** Busy only until the photos have been handed over. They become pages while the user carries on. */
export function useAddPhotos(draftId: string, options: QueueOptions) {
  const { library, scanner, toasts } = useApp();
  const navigation = useNavigation();
  const [leftOut, setLeftOut] = useState<string>();

  function report(error: unknown) {
    if (navigation.isFocused()) setLeftOut(errorMessage(error));
    else toasts.show(errorMessage(error));
  }

  const { run, busy, error } = useAttempt(async (getPhotos: () => Promise<string[]>) => {
    setLeftOut(undefined);
    const uris = await getPhotos();
    if (uris.length === 0) return;
    await library.draftPages.queue(draftId, uris, options);
    scanner.finishAdding(draftId).catch(report);
  });
  return { run, busy, error: error ?? leftOut };
}
