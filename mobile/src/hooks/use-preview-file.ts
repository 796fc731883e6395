import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Jpeg } from '@/domain/image';
import { useApp } from './use-app';

/**
 * Puts an image in a temporary file for as long as it is on screen, since turning it into base64
 * would hold the JavaScript thread. When `key` changes, the last one stays until the next is in.
 */
export function usePreviewFile(key: unknown[], make: () => Promise<Jpeg>) {
  const { temporaryFiles } = useApp().services;
  const preview = useQuery({
    queryKey: ['preview', ...key],
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const { bytes, width, height } = await make();
      const uri = await temporaryFiles.writeJpeg(bytes);
      // It came too late to be shown, so the effect below will never hear of it.
      if (signal.aborted) await temporaryFiles.discard(uri);
      return { uri, width, height };
    },
  });

  const uri = preview.data?.uri;
  useEffect(() => {
    if (uri) return () => void temporaryFiles.discard(uri);
  }, [temporaryFiles, uri]);
  return preview;
}
