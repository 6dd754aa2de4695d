import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zSignInRequest } from '../../api/generated/zod.gen';
import { CurrentPasswordField, EmailField } from '../../components/auth/AccountFields';
import { emailFieldSchema } from '../../components/auth/fieldSchemas';
import { useSubmitErrorHandler } from '../../components/auth/useSubmitErrorHandler';
import {
  AppText,
  Button,
  DiscardChangesDialog,
  EmptyNotice,
  ScreenContainer,
  ScreenScroll,
  StackHeader,
} from '../../components/common';
import { useRequestEmailChangeMutation } from '../../store/api/accountsApi';
import { useCurrentUser } from '../../store/hooks';

const passwordFormSchema = z.object({
  email: emailFieldSchema,
  currentPassword: zSignInRequest.shape.password,
});
const passwordlessFormSchema = passwordFormSchema.extend({ currentPassword: z.string() });

export function EmailScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    resolver: zodResolver(user?.hasPassword ? passwordFormSchema : passwordlessFormSchema),
    defaultValues: { email: '', currentPassword: '' },
  });
  const handleError = useSubmitErrorHandler(form.setError, {
    email_unavailable: 'email',
    email_unchanged: 'email',
    current_password_incorrect: 'currentPassword',
  });

  function submitForm() {
    void form.handleSubmit(async ({ email, currentPassword }) => {
      const { error } = await requestEmailChange({ email, currentPassword: currentPassword || undefined });
      if (error) handleError(error, submitForm);
      else setRecipient(email);
    })();
  }

  return (
    <ScreenContainer>
      <StackHeader title={t('settings.email.change')} />
      <ScreenScroll isForm>
        {recipient ? (
          <>
            <EmptyNotice
              icon={MailCheck}
              title={t('auth.linkSent.title')}
              message={t('auth.linkSent.message', { email: recipient })}
            />
            <Button
              variant="plain"
              label={t('auth.linkSent.changeEmail')}
              onPress={() => setRecipient(undefined)}
            />
          </>
        ) : (
          <FormProvider {...form}>
            <AppText color="textSecondary">{t('settings.email.note', { email: user?.email })}</AppText>
            <EmailField
              label={t('settings.email.new')}
              isLast={!user?.hasPassword}
              onSubmitEditing={user?.hasPassword ? () => form.setFocus('currentPassword') : submitForm}
            />
            {user?.hasPassword && (
              <CurrentPasswordField
                name="currentPassword"
                label={t('settings.password.current')}
                isLast
                onSubmitEditing={submitForm}
              />
            )}
            <Button
              label={t('settings.email.submit')}
              isLoading={form.formState.isSubmitting}
              onPress={submitForm}
            />
          </FormProvider>
        )}
      </ScreenScroll>
      <DiscardChangesDialog hasUnsavedChanges={form.formState.isDirty && !recipient} />
    </ScreenContainer>
  );
}
