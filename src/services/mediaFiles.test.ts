import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { readFilePart } from './fileParts';
import { CameraPermissionError, deletePickedFile, pickMedia } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function createFile(content: string) {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  return file;
}

test('a part holds only its byte range', async () => {
  const part = await readFilePart(createFile('0123456789').uri, 4, 3);

  expect(await new File(part.content.uri).text()).toBe('456');
});

test('releasing a part deletes its temporary file', async () => {
  const part = await readFilePart(createFile('0123456789').uri, 4, 3);

  part.release();

  expect(new File(part.content.uri).exists).toBe(false);
});

test('a picked image has the size of its compressed file', async () => {
  const asset = { uri: createFile('12345').uri, fileSize: 9000 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  expect((await pickMedia('avatar', 'library')).sizeBytes).toBe(5);
});

test('a picked file in the cache directory is deleted', () => {
  const file = createFile('12345');

  deletePickedFile({ uri: file.uri });

  expect(file.exists).toBe(false);
});

test('a picked file outside the cache directory is kept', () => {
  const file = new File(Paths.document, 'original');
  file.write('12345');

  deletePickedFile({ uri: file.uri });

  expect(file.exists).toBe(true);
});

test('a denied camera permission has its own error', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickMedia('clip', 'camera')).rejects.toThrow(CameraPermissionError);
});
