import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError, parseApiError } from '../../api/apiError';
import { showErrorToast } from '../common';

export const SERVER_ERROR_TYPE = 'server';

/** Shows a refusal beside the field that `fieldsByCode` names, and any other failure in a toast. */
export function useSubmitErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByCode: Record<string, Path<Values>>,
) {
  const { t } = useTranslation();
  return (error: unknown, retry: () => void) => {
    const field = fieldsByCode[parseApiError(error)?.code ?? ''];
    if (field)
      setError(field, { type: SERVER_ERROR_TYPE, message: translateError(error, t) }, { shouldFocus: true });
    else showErrorToast(error, t, retry);
  };
}
