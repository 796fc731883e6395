import type { ComponentType, Ref } from 'react';
import type { Jpeg, JpegFormat } from '@/domain/image';
import type { Band } from '@/domain/long-image';

export interface Shutter {
  /** Resolves to the address of a temporary photo. Call it after `onReady`, one at a time. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Addresses of temporary copies, in the order chosen; none when the user cancels. `limit` is 1 or more. */
  pick(limit: number): Promise<string[]>;
  /** What the user chose while Android had closed the app behind the picker. Answers once. */
  takeInterruptedPick(): Promise<string[]>;
}

export interface ImageCompressor {
  /** Encodes any image, or one band of it, afresh: upright, and with no position or other EXIF data. */
  toJpeg(uri: string, format: JpegFormat, band?: Band): Promise<Jpeg>;
}
