import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../common';
import { DisplayNameField } from './AccountFields';
import { displayNameFieldSchema } from './fieldSchemas';
import { useSubmitErrorHandler } from './useSubmitErrorHandler';

const formSchema = z.object({ displayName: displayNameFieldSchema });

export const DISPLAY_NAME_ERROR_FIELDS = {
  display_name_taken: 'displayName',
  display_name_invalid: 'displayName',
} as const;

export function useDisplayNameForm(displayName: string) {
  return useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
}

type DisplayNameFormProps = {
  form: ReturnType<typeof useDisplayNameForm>;
  submitLabel: string;
  onSubmit: (displayName: string) => Promise<{ error?: unknown }>;
};

export function DisplayNameForm({ form, submitLabel, onSubmit }: DisplayNameFormProps) {
  const handleError = useSubmitErrorHandler(form.setError, DISPLAY_NAME_ERROR_FIELDS);

  function submitForm() {
    void form.handleSubmit(async ({ displayName }) => {
      const { error } = await onSubmit(displayName);
      if (error) handleError(error, submitForm);
    })();
  }

  return (
    <FormProvider {...form}>
      <DisplayNameField autoFocus isLast onSubmitEditing={submitForm} />
      <Button label={submitLabel} isLoading={form.formState.isSubmitting} onPress={submitForm} />
    </FormProvider>
  );
}
