import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from '../../src/platform/native/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(contents = '<gpx/>', fileName = 'Heart.gpx') {
  await nativeFileSharing.shareFile({ fileName, contents, mimeType: 'application/gpx+xml' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('shares a file with the given contents', async () => {
  expect(await (await shareFile('<gpx>Herz</gpx>')).text()).toBe('<gpx>Herz</gpx>');
});

test('keeps the file name, whose extension iOS goes by', async () => {
  expect((await shareFile('<gpx/>', 'Cœur 5 km.gpx')).name).toBe('Cœur 5 km.gpx');
});

test('passes the MIME type that Android needs', async () => {
  await shareFile();
  expect(jest.mocked(shareAsync).mock.lastCall[1].mimeType).toBe('application/gpx+xml');
});

test('replaces an earlier export of the same name', async () => {
  await shareFile('<gpx>first and longer</gpx>');
  expect(await (await shareFile('<gpx>second</gpx>')).text()).toBe('<gpx>second</gpx>');
});

test('deleteSharedFiles removes exported files', async () => {
  const file = await shareFile();
  await nativeFileSharing.deleteSharedFiles();
  expect(file.exists).toBe(false);
});

test('deleteSharedFiles succeeds when nothing was exported', async () => {
  await nativeFileSharing.deleteSharedFiles();
  await expect(nativeFileSharing.deleteSharedFiles()).resolves.toBeUndefined();
});
