import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseApiError, translateError } from '../../../api/apiError';
import type { ImportAnswers, ImportColumn, ImportPreview } from '../../../api/generated';
import { useServices } from '../../../services/useServices';
import {
  useCommitImportMutation,
  useListImportColumnsMutation,
  usePreviewImportMutation,
} from '../../../store/api/importApi';
import { useAppDispatch } from '../../../store/hooks';
import { synchronizeUserData, synchronizeWrites } from '../../../store/writeQueue/synchronize';
import { useOnlineGuard } from '../../common';

/** The server's limit, checked here too so that a large file is refused before it is read. */
const MAX_FILE_MEGABYTES = 25;
// Each preview uploads the file, so answers given in quick succession share one.
const PREVIEW_DEBOUNCE_MS = 600;
const UNMAPPED_FILE_CODES = ['import_format_unknown', 'import_column_missing', 'import_column_repeated'];

type ImportFile = { fileName: string; fileBase64: string };

type ImportStep =
  | { name: 'introduction' }
  | { name: 'columns'; file: ImportFile; answers: ImportAnswers; columns: ImportColumn[] }
  /** `preview` is the server's result for `previewedAnswers`, which lag behind `answers` until the next one arrives. */
  | {
      name: 'preview';
      file: ImportFile;
      answers: ImportAnswers;
      previewedAnswers: ImportAnswers;
      preview: ImportPreview;
    }
  | { name: 'imported'; addedCount: number };

type PreviewStep = Extract<ImportStep, { name: 'preview' }>;

export function useCsvImport() {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [requestColumns] = useListImportColumnsMutation();
  const [requestPreview] = usePreviewImportMutation();
  const [requestCommit] = useCommitImportMutation();
  const [step, setStep] = useState<ImportStep>({ name: 'introduction' });
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const isPreviewOutdated = step.name === 'preview' && step.answers !== step.previewedAnswers;

  async function runAction(executeAction: () => Promise<void>): Promise<void> {
    if (isBusy || !checkOnline(t('portfolio.menu.needsConnection'))) return;
    setIsBusy(true);
    setErrorMessage(undefined);
    await executeAction().catch((error: unknown) => setErrorMessage(translateError(error, t)));
    setIsBusy(false);
  }

  async function fetchPreviewStep(file: ImportFile, answers: ImportAnswers): Promise<PreviewStep> {
    // The preview compares the file with the server's transactions, so the waiting writes are sent first.
    await dispatch(synchronizeWrites());
    const preview = await requestPreview({ ...file, answers }).unwrap();
    return { name: 'preview', file, answers, previewedAnswers: answers, preview };
  }

  const refreshPreview = useEffectEvent(async (outdatedStep: PreviewStep) => {
    try {
      const refreshedStep = await fetchPreviewStep(outdatedStep.file, outdatedStep.answers);
      setStep((current) => (current === outdatedStep ? refreshedStep : current));
    } catch (error) {
      setErrorMessage(translateError(error, t));
    }
  });

  useEffect(() => {
    if (!isPreviewOutdated || errorMessage !== undefined) return undefined;
    const timer = setTimeout(() => void refreshPreview(step), PREVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [step, isPreviewOutdated, errorMessage]);

  async function openColumns(file: ImportFile, answers: ImportAnswers) {
    const { columns } = await requestColumns({ fileBase64: file.fileBase64 }).unwrap();
    const columnFields = answers.columnFields ?? columns.map(({ suggestedField }) => suggestedField);
    setStep({ name: 'columns', file, columns, answers: { ...answers, columnFields } });
  }

  async function chooseFile() {
    const document = await documentPicker.pickCsvDocument();
    if (!document) return;
    setStep({ name: 'introduction' });
    if ((document.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024)
      return setErrorMessage(t('portfolio.import.tooLarge', { limitMb: MAX_FILE_MEGABYTES }));
    const file = { fileName: document.name, fileBase64: await document.readBase64() };
    try {
      setStep(await fetchPreviewStep(file, {}));
    } catch (error) {
      if (!UNMAPPED_FILE_CODES.includes(parseApiError(error)?.code ?? '')) throw error;
      await openColumns(file, {});
    }
  }

  async function commitPreview({ file, answers, preview }: PreviewStep) {
    const addedCount = preview.addedRows.length;
    try {
      await requestCommit({ ...file, answers, expectedAddedCount: addedCount }).unwrap();
    } catch (error) {
      if (parseApiError(error)?.code === 'import_preview_outdated')
        setStep(await fetchPreviewStep(file, answers));
      throw error;
    }
    await dispatch(synchronizeUserData());
    setStep({ name: 'imported', addedCount });
  }

  return {
    step,
    errorMessage,
    isBusy,
    isPreviewOutdated,
    chooseFile: () => void runAction(chooseFile),
    changeAnswers(answers: ImportAnswers) {
      // A running commit has already sent its answers.
      if (isBusy || !('answers' in step)) return;
      setErrorMessage(undefined);
      setStep({ ...step, answers });
    },
    retryPreview: () => setErrorMessage(undefined),
    editColumns: () => step.name === 'preview' && void runAction(() => openColumns(step.file, step.answers)),
    confirmColumns: (answers: ImportAnswers) =>
      step.name === 'columns' &&
      void runAction(async () => setStep(await fetchPreviewStep(step.file, answers))),
    commitImport: () => step.name === 'preview' && void runAction(() => commitPreview(step)),
  };
}
