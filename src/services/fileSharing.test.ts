import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareJson(name = 'data.json') {
  await shareFile({ name, mimeType: 'application/json', content: '{"name":"Léo"}' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('the share sheet receives a file with the content', async () => {
  const file = await shareJson();

  expect(await file.text()).toBe('{"name":"Léo"}');
});

test('sharing deletes the previous file', async () => {
  const previousFile = await shareJson('first.json');

  await shareJson('second.json');

  expect(previousFile.exists).toBe(false);
});

test('deleteSharedFiles deletes the last file', async () => {
  const file = await shareJson();

  deleteSharedFiles();

  expect(file.exists).toBe(false);
});
