import { useImperativeHandle, useRef } from 'react';
import { UserError } from '@/domain/errors/user-error';
import type { Camera, Shutter, ViewfinderProps } from '@/services/photos';

/** A phone's camera gives a file's short address. A browser's gives the whole photo as one. */
export function withShortAddresses(camera: Camera): Camera {
  function Viewfinder({ ref, ...props }: ViewfinderProps) {
    const shutter = useRef<Shutter>(null);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!shutter.current) throw new UserError('camera_closed');
        const photo = await fetch(await shutter.current.takePhoto());
        return URL.createObjectURL(await photo.blob());
      },
    }));
    return <camera.Viewfinder ref={shutter} {...props} />;
  }
  return { ...camera, Viewfinder };
}
