import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './types';

export async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  // The receiving app may read a file after the sheet closes, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
