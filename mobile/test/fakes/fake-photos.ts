import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Camera, Gallery, ViewfinderProps } from '@/services/photos';
import { fakeImage } from './fake-compressor';
import type { FakeDisk } from './fake-disk';

export function createFakeCamera(disk: FakeDisk) {
  let allowed = true;
  let scene = fakeImage('a bill');

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ takePhoto: async () => disk.putInCache(scene) }));
    return null;
  }

  const camera: Camera = {
    Viewfinder,
    hasPermission: async () => allowed,
    requestPermission: async () => allowed,
  };
  return {
    ...camera,
    pointAt(image: Uint8Array) {
      scene = image;
    },
    setAllowed(next: boolean) {
      allowed = next;
    },
  };
}

export function createFakeGallery(disk: FakeDisk) {
  let nextChoice: Uint8Array[] = [];
  let interruptedPick: string[] = [];
  const copy = (images: Uint8Array[]) => images.map((image) => disk.putInCache(image));

  const gallery: Gallery = {
    pick: async (limit) => copy(nextChoice.splice(0).slice(0, limit)),
    takeInterruptedPick: async () => interruptedPick.splice(0),
  };
  return {
    ...gallery,
    /** What the user picks the next time that the gallery opens. Without this they cancel. */
    willPick(images: Uint8Array[]) {
      nextChoice = [...images];
    },
    pickWhileAppIsClosed(images: Uint8Array[]) {
      interruptedPick = copy(images);
    },
  };
}
