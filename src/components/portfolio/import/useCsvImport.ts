import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError, parseApiError } from '../../../api/apiError';
import type { ImportAnswers, ImportPreview } from '../../../api/generated';
import { useCommitImportMutation, usePreviewImportMutation } from '../../../store/api/portfolioApi';
import { useServices } from '../../../services/useServices';
import { useAppDispatch } from '../../../store/hooks';
import { synchronizeWrites, synchronizeUserData } from '../../../store/writeQueue/synchronize';
import { useOnlineGuard } from '../../common';

/** The server's limit, checked here too so that a large file is refused before it is read. */
const MAX_FILE_MEGABYTES = 25;

/** `preview` is always the server's result for exactly this file and these answers. */
export interface ImportDraft {
  fileName: string;
  fileBase64: string;
  answers: ImportAnswers;
  preview: ImportPreview;
}

export function useCsvImport(onImported: (addedCount: number) => void) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const [requestPreview] = usePreviewImportMutation();
  const [requestCommit] = useCommitImportMutation();
  const [draft, setDraft] = useState<ImportDraft>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  /** Resolves to true when the step has run and succeeded. */
  async function runStep(executeStep: () => Promise<void>): Promise<boolean> {
    if (isBusy || !checkOnline(t('portfolio.menu.needsConnection'))) return false;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await executeStep();
      return true;
    } catch (error) {
      setErrorMessage(translateError(error, t));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  async function loadPreview({ fileName, fileBase64, answers }: Omit<ImportDraft, 'preview'>) {
    // The preview compares the file with the server's transactions, so the waiting writes go first.
    await dispatch(synchronizeWrites());
    setDraft({
      fileName,
      fileBase64,
      answers,
      preview: await requestPreview({ fileBase64, answers }).unwrap(),
    });
  }

  async function chooseFile() {
    const document = await documentPicker.pickCsvDocument();
    if (!document) return;
    setDraft(undefined);
    if ((document.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      return setErrorMessage(t('portfolio.import.tooLarge', { limitMb: MAX_FILE_MEGABYTES }));
    }
    await loadPreview({ fileName: document.name, fileBase64: await document.readBase64(), answers: {} });
  }

  async function commitDraft(currentDraft: ImportDraft) {
    const { fileBase64, answers, preview } = currentDraft;
    try {
      await requestCommit({ fileBase64, answers, expectedAddedCount: preview.addedRows.length }).unwrap();
    } catch (error) {
      if (parseApiError(error)?.code === 'import_preview_outdated') await loadPreview(currentDraft);
      throw error;
    }
    await dispatch(synchronizeUserData());
    onImported(preview.addedRows.length);
  }

  return {
    draft,
    errorMessage,
    isBusy,
    chooseFile: () => void runStep(chooseFile),
    changeAnswers: async (changes: ImportAnswers) =>
      draft !== undefined &&
      runStep(() => loadPreview({ ...draft, answers: { ...draft.answers, ...changes } })),
    commitImport: () => draft && void runStep(() => commitDraft(draft)),
  };
}
