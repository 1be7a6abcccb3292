import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** The file stays until the next call, because the receiving app may read it after this returns. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  const file = new File(directory, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
