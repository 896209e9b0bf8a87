import { cameraDenied, pickFromGallery } from '../../../src/services/photos/picker.js';
import { smallJpeg } from '../../../src/services/photos/smallJpeg.js';
import { openDialog } from '../os/overlays.js';
import { PhotoChooser } from '../os/PhotoChooser.js';
import { Viewfinder } from '../os/Viewfinder.js';
import { phone } from '../phoneState.js';
import { photographSample } from '../photos/samples.js';
import { askFor } from './permissions.js';

const requestCameraPermission = async () => (await askFor('cameraPermission')) === 'granted';

export const photos = {
  requestCameraPermission,
  async pick({ source, subject }) {
    if (source === 'camera' && !(await requestCameraPermission())) throw cameraDenied();
    const choice = await openDialog(source === 'camera' ? Viewfinder : PhotoChooser, { subject });
    if (!choice) return null;
    return choice === 'file' ? pickFromGallery() : photographSample(choice);
  },
  async pending() {
    const { pendingPhoto } = phone.get();
    if (!pendingPhoto) return null;
    phone.set({ pendingPhoto: null });
    return photographSample(pendingPhoto);
  },
  async compress(photo) {
    const { base64, width, height } = await smallJpeg(photo.uri, URL.revokeObjectURL);
    // A data address survives a reload, as a file survives a restart.
    return { uri: `data:image/jpeg;base64,${base64}`, width, height };
  },
  discard: async (photo) => URL.revokeObjectURL(photo.uri),
  async formPart(photo) {
    const bytes = await (await fetch(photo.uri)).blob();
    return new File([bytes], 'photo.jpg', { type: bytes.type });
  },
};
