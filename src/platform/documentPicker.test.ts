import { nativeModules } from '../../test/nativeModules';
import { documentPicker } from './documentPicker';

const { pick } = nativeModules.RNDocumentPicker;

it("reads the picked document's bytes as base64", async () => {
  const bytes = Buffer.from([0xef, 0xbb, 0xbf, 0x41, 0xfd]);
  pick.mockResolvedValueOnce([{ uri: 'content://files/1', name: 'trades.csv', size: 5, type: 'text/csv' }]);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(bytes));

  const document = await documentPicker.pickCsvDocument();

  expect(document).toMatchObject({ name: 'trades.csv', sizeBytes: 5 });
  expect(await document.readBase64()).toBe(bytes.toString('base64'));
  expect(fetchSpy).toHaveBeenCalledWith('content://files/1');
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickCsvDocument()).toBeNull();
});

it('rejects on any other failure', async () => {
  pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickCsvDocument()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
