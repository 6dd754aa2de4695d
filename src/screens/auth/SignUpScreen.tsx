import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignUpMutation } from '../../store/api/accountsApi';
import { zNewPassword } from '../../api/generated/zod.gen';
import { DisplayNameField, EmailField, NewPasswordField } from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { DISPLAY_NAME_ERROR_FIELDS } from '../../components/auth/DisplayNameForm';
import { displayNameFieldSchema, emailFieldSchema } from '../../components/auth/fieldSchemas';
import { useSubmitErrorHandler } from '../../components/auth/useSubmitErrorHandler';
import { AppText, Button, showToast } from '../../components/common';
import { INITIAL_CASH_USDT } from '../../domain/initialCash';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useDeviceLocale } from '../../store/accounts/useDeviceLocale';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session/sessionThunks';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

const formSchema = z.object({
  displayName: displayNameFieldSchema,
  email: emailFieldSchema,
  password: zNewPassword,
});

export function SignUpScreen({ navigation, route: { params } }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const deviceLocale = useDeviceLocale();
  const leaveAuthFlow = useLeaveAuthFlow();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: params?.email ?? '', password: '' },
  });
  const handleError = useSubmitErrorHandler(form.setError, {
    ...DISPLAY_NAME_ERROR_FIELDS,
    email_taken: 'email',
  });

  function submitForm() {
    void form.handleSubmit(async (fields) => {
      const { data: session, error } = await signUp({ ...fields, ...deviceLocale });
      if (!session) return handleError(error, submitForm);
      await dispatch(startSession(session));
      showToast({ tone: 'success', message: t('auth.signUp.done') });
      leaveAuthFlow();
    })();
  }

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle', { amount: formatNumber(INITIAL_CASH_USDT) })}
      alternative={{
        prompt: t('auth.signUp.hasAccount'),
        label: t('common.signIn'),
        onPress: () =>
          navigation.replace('SignIn', { reason: params?.reason, email: form.getValues('email') }),
      }}
    >
      <FormProvider {...form}>
        <DisplayNameField onSubmitEditing={() => form.setFocus('email')} />
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <NewPasswordField name="password" label={t('auth.password')} isLast onSubmitEditing={submitForm} />
      </FormProvider>
      <Button label={t('auth.signUp.submit')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {t('common.disclaimerShort')}
      </AppText>
    </AuthLayout>
  );
}
