import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../store/api/accountsApi';
import { DisplayNameForm, useDisplayNameForm } from '../../components/auth/DisplayNameForm';
import { DiscardChangesDialog, ScreenContainer, ScreenScroll, StackHeader } from '../../components/common';
import { useCurrentUser } from '../../store/hooks';
import { useGoBackAfterSave } from './useGoBackAfterSave';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const form = useDisplayNameForm(useCurrentUser()?.displayName ?? '');
  const [updateProfile, { isSuccess }] = useUpdateProfileMutation();
  useGoBackAfterSave(isSuccess, t('settings.displayNameSaved'));

  return (
    <ScreenContainer>
      <StackHeader title={t('auth.displayName')} />
      <ScreenScroll isForm>
        <DisplayNameForm
          form={form}
          submitLabel={t('common.save')}
          onSubmit={(displayName) => updateProfile({ displayName })}
        />
      </ScreenScroll>
      <DiscardChangesDialog hasUnsavedChanges={form.formState.isDirty && !isSuccess} />
    </ScreenContainer>
  );
}
