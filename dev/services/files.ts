import type { DocumentPicker, PickedDocument, Sharing } from '../../src/services/PlatformServices';
import { readBlobAsBase64 } from '../../src/services/readBlobAsBase64';

function toPickedDocument(file: File): PickedDocument {
  return { name: file.name, sizeBytes: file.size, readBase64: () => readBlobAsBase64(file) };
}

export const documentPicker: DocumentPicker = {
  pickCsvDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.txt' });
      input.onchange = () => resolve(input.files?.[0] ? toPickedDocument(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

export const sharing: Sharing = {
  shareLink: async ({ title, url }) => void window.prompt(`Share: ${title}`, url),
  async shareCsvFile({ baseName, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: `${baseName}.csv` }).click();
  },
};
