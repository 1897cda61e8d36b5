import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharingService } from './deviceSharingService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file from the cache with its MIME type and UTI', async () => {
  await deviceSharingService.shareFile({ name: 'a.csv', type: 'csv', content: 'line' });

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'a.csv').uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: 'a.csv',
  });
});

it('replaces an earlier export of the same name', async () => {
  await deviceSharingService.shareFile({ name: 'a.txt', type: 'txt', content: 'earlier' });
  await deviceSharingService.shareFile({ name: 'a.txt', type: 'txt', content: 'later' });

  expect(await new File(Paths.cache, 'a.txt').text()).toBe('later');
});

it('gives the name, size and bytes of a picked file', async () => {
  const file = new File(Paths.cache, 'copy.txt');
  file.write('abc');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'memo.txt', uri: file.uri }] });

  const pickedFile = await deviceSharingService.pickFile('txt');

  expect(pickedFile).toMatchObject({ name: 'memo.txt', size: 3 });
  expect([...(await pickedFile.readBytes())]).toEqual([97, 98, 99]);
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceSharingService.pickFile('json')).toBeNull();
});
