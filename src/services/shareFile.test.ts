import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from '@/services/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Returns the file that the share sheet received. */
async function shareCsv(fileName: string) {
  await shareFile({ fileName, mimeType: 'text/csv', content: '이름,사이즈' });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('the share sheet receives the content, name and type of the file', async () => {
  const file = await shareCsv('winners.csv');

  expect(await file.text()).toBe('이름,사이즈');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/winners\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('sharing a file deletes the previous one', async () => {
  const previousFile = await shareCsv('winners.csv');

  await shareCsv('claims.csv');

  expect(previousFile.exists).toBe(false);
});

test('deleteSharedFiles deletes the shared copy', async () => {
  const file = await shareCsv('winners.csv');

  await deleteSharedFiles();

  expect(file.exists).toBe(false);
});
