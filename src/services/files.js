import { File } from 'expo-file-system';

/** Deletes a file or a folder, if it is there. */
export function erase(entry) {
  if (entry.exists) entry.delete();
}

export function fileIn(folder, name) {
  folder.create({ idempotent: true });
  return new File(folder, name);
}
