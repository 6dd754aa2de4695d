import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/PlatformServices';
import { readBlobAsBase64 } from '../services/readBlobAsBase64';

/** React Native's fetch reads both file:// (iOS) and content:// (Android) URIs. */
async function readUriAsBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  return readBlobAsBase64(await response.blob());
}

export const documentPicker: DocumentPicker = {
  async pickCsvDocument() {
    try {
      // Android's providers also label CSV files as plain text or as Excel.
      const [{ uri, name, size }] = await pick({ type: [types.csv, types.plainText, types.xls].flat() });
      return { name: name ?? '', sizeBytes: size, readBase64: () => readUriAsBase64(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
