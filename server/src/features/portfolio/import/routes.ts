import { defineUploadRoute } from '../../../http/defineUploadRoute.js';
import { MAX_IMPORT_BYTES } from '../limits.js';
import { transactionWriteResultSchema } from '../schemas.js';
import { commitImport, previewImport } from './importService.js';
import { createFileTooLargeError } from './parseRequestBody.js';
import { runImportTask } from './runImportTask.js';
import {
  importColumnsSchema,
  importFileSchema,
  importPreviewRequestSchema,
  importPreviewSchema,
  importRequestSchema,
} from './schemas.js';

const UPLOAD_LIMITS = {
  rateLimit: 'portfolioFile',
  // Base64 adds a third to the file; the rest is room for the answers.
  maxBodyBytes: 1.4 * MAX_IMPORT_BYTES,
  createTooLargeError: createFileTooLargeError,
} as const;

export const importRoutes = [
  defineUploadRoute({
    path: '/v1/portfolio/import-columns',
    operationId: 'listImportColumns',
    summary: 'The columns of any CSV file, with their first values and suggested fields',
    ...UPLOAD_LIMITS,
    body: importFileSchema,
    response: importColumnsSchema,
    handle: ({ bodyBytes }) => runImportTask('listColumns', { bodyBytes }),
  }),
  defineUploadRoute({
    path: '/v1/portfolio/import-previews',
    operationId: 'previewImport',
    summary:
      'The holdings after an import of a CSV file, the rows that it would add and skip, and its questions',
    ...UPLOAD_LIMITS,
    body: importPreviewRequestSchema,
    response: importPreviewSchema,
    handle: (upload, dependencies) => previewImport(dependencies, upload),
  }),
  defineUploadRoute({
    path: '/v1/portfolio/imports',
    operationId: 'commitImport',
    summary: "Adds a preview's accepted rows in one SQL transaction",
    ...UPLOAD_LIMITS,
    body: importRequestSchema,
    response: transactionWriteResultSchema,
    handle: async (upload, dependencies) =>
      Buffer.from(JSON.stringify(await commitImport(dependencies, upload))),
  }),
];
