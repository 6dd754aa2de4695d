import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSetPasswordMutation } from '../../store/api/accountsApi';
import { parseApiError } from '../../api/apiError';
import { zNewPassword, zSignInRequest } from '../../api/generated/zod.gen';
import { CurrentPasswordField, NewPasswordField } from '../../components/auth/AccountFields';
import { useSubmitErrorHandler } from '../../components/auth/useSubmitErrorHandler';
import { AppText, Banner, Button, ScreenContainer, ScreenScroll, StackHeader } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrentUser } from '../../store/hooks';
import { useSendLink } from '../auth/useSendLink';
import { useGoBackAfterSave } from './useGoBackAfterSave';

const changeSchema = z.object({ currentPassword: zSignInRequest.shape.password, newPassword: zNewPassword });
const resetSchema = changeSchema.extend({ currentPassword: z.string() });

export function PasswordScreen({ navigation, route }: RootScreenProps<'Password'>) {
  const prompt = route.params?.prompt;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { sendLink, isSending } = useSendLink();
  const [setPassword, { isSuccess }] = useSetPasswordMutation();
  const needsCurrentPassword = user?.hasPassword === true && !prompt;
  const form = useForm({
    resolver: zodResolver(needsCurrentPassword ? changeSchema : resetSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const handleError = useSubmitErrorHandler(form.setError, { current_password_incorrect: 'currentPassword' });
  useGoBackAfterSave(isSuccess, t('settings.password.saved'));

  function submitForm() {
    void form.handleSubmit(async ({ currentPassword, newPassword }) => {
      const { error } = await setPassword({ currentPassword: currentPassword || undefined, newPassword });
      // A redeemed link replaces the current password only briefly; after that, the full form offers a new link.
      if (parseApiError(error)?.code === 'current_password_required')
        navigation.setParams({ prompt: undefined });
      if (error) handleError(error, submitForm);
    })();
  }

  return (
    <ScreenContainer>
      <StackHeader
        title={needsCurrentPassword ? t('settings.password.change') : t('settings.password.set')}
      />
      <ScreenScroll isForm>
        {prompt === 'revoked' ? (
          <Banner icon={ShieldCheck} message={t('settings.password.revoked')} />
        ) : (
          <AppText color="textSecondary">{t('settings.password.note')}</AppText>
        )}
        <FormProvider {...form}>
          {needsCurrentPassword && (
            <CurrentPasswordField
              name="currentPassword"
              label={t('settings.password.current')}
              onSubmitEditing={() => form.setFocus('newPassword')}
            />
          )}
          <NewPasswordField
            name="newPassword"
            label={t('settings.password.new')}
            isLast
            onSubmitEditing={submitForm}
          />
        </FormProvider>
        <Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />
        {needsCurrentPassword && (
          <Button
            variant="plain"
            label={t('auth.signIn.forgotPassword')}
            isLoading={isSending}
            onPress={() => void sendLink({ email: user.email, purpose: 'reset_password' })}
          />
        )}
        {prompt && <Button variant="plain" label={t('settings.password.skip')} onPress={navigation.goBack} />}
      </ScreenScroll>
    </ScreenContainer>
  );
}
