import type {
  CommitImportData,
  ImportColumns,
  ImportPreview,
  ListImportColumnsData,
  PreviewImportData,
  TransactionWriteResult,
} from '../../api/generated';
import { zImportColumns, zImportPreview, zTransactionWriteResult } from '../../api/generated/zod.gen';
import { FILE_TIMEOUT_MS, portfolioApi } from './portfolioApi';

const createUpload = (url: string) => (data: object) => ({
  url,
  method: 'POST',
  data,
  timeout: FILE_TIMEOUT_MS,
});

const importApi = portfolioApi.injectEndpoints({
  endpoints: (build) => ({
    listImportColumns: build.mutation<ImportColumns, ListImportColumnsData['body']>({
      query: createUpload('/v1/portfolio/import-columns'),
      responseSchema: zImportColumns,
    }),
    previewImport: build.mutation<ImportPreview, PreviewImportData['body']>({
      query: createUpload('/v1/portfolio/import-previews'),
      responseSchema: zImportPreview,
    }),
    commitImport: build.mutation<TransactionWriteResult, CommitImportData['body']>({
      query: createUpload('/v1/portfolio/imports'),
      responseSchema: zTransactionWriteResult,
      invalidatesTags: ['Progress'],
    }),
  }),
});

export const { useListImportColumnsMutation, usePreviewImportMutation, useCommitImportMutation } = importApi;
