import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignInMutation } from '../../store/api/accountsApi';
import type { LinkRequest } from '../../api/generated';
import { zSignInRequest } from '../../api/generated/zod.gen';
import { CurrentPasswordField, EmailField } from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { emailFieldSchema } from '../../components/auth/fieldSchemas';
import { LabeledDivider } from '../../components/auth/LabeledDivider';
import { useSubmitErrorHandler } from '../../components/auth/useSubmitErrorHandler';
import { Button, TextButton } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/session/sessionThunks';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';
import { useSendLink } from './useSendLink';

const formSchema = zSignInRequest.extend({ email: emailFieldSchema });

export function SignInScreen({ navigation, route: { params } }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leaveAuthFlow = useLeaveAuthFlow();
  const [signIn] = useSignInMutation();
  const { sendLink, isSending } = useSendLink();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: params?.email ?? '', password: '' },
  });
  const handleError = useSubmitErrorHandler(form.setError, { invalid_credentials: 'password' });

  const linkPurpose = params?.linkPurpose ?? 'sign_in';

  function submitForm() {
    void form.handleSubmit(async (credentials) => {
      const { data: session, error } = await signIn(credentials);
      if (!session) return handleError(error, submitForm);
      await dispatch(startSession(session));
      leaveAuthFlow();
    })();
  }

  async function submitLinkRequest(purpose: LinkRequest['purpose']) {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true }))
      await sendLink({ email: form.getValues('email').trim(), purpose });
  }

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      subtitle={params?.reason ?? t('auth.signIn.subtitle')}
      alternative={{
        prompt: t('auth.signIn.noAccount'),
        label: t('auth.signIn.createAccount'),
        onPress: () =>
          navigation.replace('SignUp', { reason: params?.reason, email: form.getValues('email') }),
      }}
    >
      <FormProvider {...form}>
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <View>
          <CurrentPasswordField
            name="password"
            label={t('auth.password')}
            isLast
            onSubmitEditing={submitForm}
          />
          <TextButton
            label={t('auth.signIn.forgotPassword')}
            disabled={isSending}
            onPress={() => void submitLinkRequest('reset_password')}
            style={styles.forgotPassword}
          />
          <Button label={t('common.signIn')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
        </View>
      </FormProvider>
      <LabeledDivider label={t('auth.or')} />
      <Button
        variant="secondary"
        icon={Mail}
        label={linkPurpose === 'sign_in' ? t('auth.signIn.requestLink') : t('auth.signIn.requestResetLink')}
        isLoading={isSending}
        onPress={() => void submitLinkRequest(linkPurpose)}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end' } });
