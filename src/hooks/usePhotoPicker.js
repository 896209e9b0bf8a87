import { useEffect } from 'react';
import { useRuntime } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';
import { useAction } from './useAction.js';

const asFailure = (error) =>
  Promise.reject(new Failure(error.code === 'camera_denied' ? 'camera_denied' : 'not_an_image'));

/** `run('camera')` or `run('gallery')` hands a compressed photo to `onPhoto`. */
export function usePhotoPicker(subject, onPhoto) {
  const {
    device: { photos },
    drafts,
  } = useRuntime();
  const picker = useAction(
    async (source) => {
      drafts.write('photoSubject', subject);
      const picking = source === 'pending' ? photos.pending(subject) : photos.pick({ source, subject });
      const photo = await picking.catch(asFailure).finally(() => drafts.write('photoSubject', undefined));
      if (photo) onPhoto(await photos.compress(photo).catch(asFailure));
    },
    { worksOffline: true },
  );
  // Android may kill the app while its camera is open, and hands the photo over at the next start.
  const { run } = picker;
  useEffect(() => {
    if (drafts.read('photoSubject') === subject) run('pending');
  }, [drafts, subject, run]);
  return picker;
}
