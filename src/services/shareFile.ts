import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './types';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export async function deleteSharedFiles(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  // The receiving app may read a file after the sheet closes, so the next share deletes it.
  await deleteSharedFiles();
  const directory = getDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
