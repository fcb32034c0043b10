import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:buffer'));

it('shares the exact bytes from private storage under the given file name', async () => {
  const byteOrderMark = new Uint8Array([0xef, 0xbb, 0xbf]);

  await shareSheet.shareFile({
    fileName: 'ingresos.csv',
    mimeType: 'text/csv',
    content: byteOrderMark.buffer,
  });

  expect(jest.mocked(Share.open).mock.lastCall).toMatchObject([
    {
      urls: ['data:text/csv;base64,77u/'],
      filenames: ['ingresos.csv'],
      useInternalStorage: true,
      failOnCancel: false,
    },
  ]);
});

it('shares text as a message', async () => {
  await shareSheet.shareText('https://example.com/feed.ics');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'https://example.com/feed.ics',
    failOnCancel: false,
  });
});
