import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { wipePictures } from './pictures';
import { saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

test('a download goes to the share sheet as a file, which signing out removes', async () => {
  await saveFile('data.json', '{"old":true}', 'json');
  await saveFile('data.json', '{}', 'json');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toMatchObject({ mimeType: 'application/json' });
  expect(await new File(uri).text()).toBe('{}');

  await wipePictures();
  expect(new File(uri).exists).toBe(false);
});
