import { nativeModules } from '../../test/nativeModules';
import { Platform } from 'react-native';
import { sharing } from './sharing';

const { open } = nativeModules.RNShare;

it('shares CSV text as a UTF-8 file that ends up with one extension', async () => {
  const text = 'note\nİşlem €';
  const url = `data:text/csv;base64,${Buffer.from(text).toString('base64')}`;

  await sharing.shareCsvFile({ baseName: 'portfolio', text });

  expect(open.mock.lastCall[0]).toMatchObject(
    Platform.OS === 'android'
      ? { url, filename: 'portfolio' }
      : { urls: [url], filenames: ['portfolio.csv'] },
  );
});

it.each([
  ['a link', () => sharing.shareLink({ title: 'Story', url: 'https://example.com' })],
  ['a file', () => sharing.shareCsvFile({ baseName: 'portfolio', text: 'a' })],
])('resolves when the user dismisses the sheet for %s', async (_name, share) => {
  open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(share()).resolves.toBeUndefined();
});
