import { Directory, File, Paths } from 'expo-file-system';

/** Every folder in which the app puts a worker's files. */
export const FOLDERS = {
  // Not the cache, which a full phone empties without asking.
  photos: new Directory(Paths.document, 'photos'),
  cards: new Directory(Paths.cache, 'id-cards'),
  shared: new Directory(Paths.cache, 'shared'),
};

/** Deletes a file or a folder, if it is there. */
export function erase(entry) {
  if (entry.exists) entry.delete();
}

export const eraseFiles = () => Object.values(FOLDERS).forEach(erase);

export function fileIn(folder, name) {
  folder.create({ idempotent: true });
  return new File(folder, name);
}
