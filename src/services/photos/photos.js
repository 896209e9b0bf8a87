import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { erase, fileIn, FOLDERS } from '../files.js';
import { pendingPhoto, pickFromCamera, pickFromGallery, requestCameraPermission } from './picker.js';
import { smallJpeg } from './smallJpeg.js';

// A card's photo shows the whole ID number, so none outlives the run of the app that took it.
erase(FOLDERS.cards);

// The full-size file behind each compressed photo, so that discarding one leaves no copy.
const originals = new Map();

const removeFile = (uri) => erase(new File(uri));

export const photos = {
  requestCameraPermission,
  pending: pendingPhoto,

  async pick({ source, subject }) {
    const photo = await (source === 'camera' ? pickFromCamera(subject) : pickFromGallery());
    if (!photo || subject === 'portrait') return photo;
    // The picker hands over its own copy, never the gallery's file.
    const picked = new File(photo.uri);
    const card = fileIn(FOLDERS.cards, picked.name);
    await picked.move(card);
    return { ...photo, uri: card.uri };
  },

  async compress(photo) {
    const { base64, width, height } = await smallJpeg(photo.uri, removeFile);
    const file = fileIn(
      photo.uri.startsWith(FOLDERS.cards.uri) ? FOLDERS.cards : FOLDERS.photos,
      `${randomUUID()}.jpg`,
    );
    file.create();
    file.write(base64, { encoding: 'base64' });
    originals.set(file.uri, photo.uri);
    return { uri: file.uri, width, height };
  },

  async discard({ uri }) {
    removeFile(uri);
    if (originals.has(uri)) removeFile(originals.get(uri));
    originals.delete(uri);
  },

  formPart: async ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
