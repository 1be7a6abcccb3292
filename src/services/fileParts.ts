import { File, FileMode, Paths } from 'expo-file-system';

import { createId } from '@/lib/ids';

export interface FilePart {
  /** A value for `FormData.append`. */
  content: Blob;
  release: () => void;
}

export type FilePartReader = (uri: string, offset: number, length: number) => Promise<FilePart>;

/** Copies a byte range to a temporary file. `File.slice` would load the whole file into memory. */
export const readFilePart: FilePartReader = async (uri, offset, length) => {
  const partFile = new File(Paths.cache, `upload-part-${createId()}`);
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    partFile.write(handle.readBytes(length));
  } finally {
    handle.close();
  }
  // React Native's FormData takes a file reference where the DOM types expect a Blob.
  const reference = { uri: partFile.uri, name: 'part', type: 'application/octet-stream' };
  return { content: reference as unknown as Blob, release: () => partFile.delete() };
};
