import { useEffect } from 'react';
import { useDevice } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';
import { useAction } from './useAction.js';

const asFailure = (error) =>
  Promise.reject(new Failure(error.code === 'camera_denied' ? 'camera_denied' : 'not_an_image'));

/** `run('camera')` or `run('gallery')` hands a compressed photo to `onPhoto`. */
export function usePhotoPicker(subject, onPhoto) {
  const { photos } = useDevice();
  const picker = useAction(
    async (source) => {
      const photo = await (source === 'pending' ? photos.pending() : photos.pick({ source, subject })).catch(
        asFailure,
      );
      if (photo) onPhoto(await photos.compress(photo).catch(asFailure));
    },
    { worksOffline: true },
  );
  // Android may kill the app while its camera is open, and hands the photo over at the next start.
  const { run } = picker;
  useEffect(() => run('pending'), [run]);
  return picker;
}
