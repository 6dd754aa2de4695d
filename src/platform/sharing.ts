import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../services/PlatformServices';
import { readBlobAsBase64 } from '../services/readBlobAsBase64';

const CSV_TYPE = 'text/csv';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ title, url, failOnCancel: false });
  },
  async shareCsvFile({ baseName, text }) {
    const base64 = await readBlobAsBase64(new Blob([text]));
    await Share.open({
      url: `data:${CSV_TYPE};base64,${base64}`,
      type: CSV_TYPE,
      // The library appends the extension on Android only.
      filename: Platform.OS === 'android' ? baseName : `${baseName}.csv`,
      // Other apps can read the external cache directory on old Android versions.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
