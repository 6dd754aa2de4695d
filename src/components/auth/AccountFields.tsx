import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zDisplayName, zNewPassword } from '../../api/generated/zod.gen';
import { PasswordField, TextField, type TextFieldProps } from '../common';
import { SERVER_ERROR_TYPE } from './useSubmitErrorHandler';

type AccountFieldProps = Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** The keyboard's return key submits the form instead of moving to the next field. */
  isLast?: boolean;
};

type PasswordFieldProps = AccountFieldProps & { name: string; label: string };

/** Binds a text field to the enclosing FormProvider. `invalidMessage` explains any failure of the form's schema. */
function useFieldProps(name: string, invalidMessage: string, { isLast, ...inputProps }: AccountFieldProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { error } = fieldState;
  return {
    ...inputProps,
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: error && (error.type === SERVER_ERROR_TYPE ? error.message : invalidMessage),
    returnKeyType: isLast ? 'go' : 'next',
    submitBehavior: isLast ? 'blurAndSubmit' : 'submit',
  } as const;
}

export function EmailField({ label, ...props }: AccountFieldProps & { label?: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      {...useFieldProps('email', t('auth.validation.email'), props)}
      label={label ?? t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves a password only beside a field of this type.
      textContentType="username"
    />
  );
}

export function DisplayNameField(props: AccountFieldProps) {
  const { t } = useTranslation();
  const limits = { min: zDisplayName.minLength, max: zDisplayName.maxLength };
  return (
    <TextField
      {...useFieldProps('displayName', t('auth.validation.length', limits), props)}
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}

export function CurrentPasswordField({ name, label, ...props }: PasswordFieldProps) {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...useFieldProps(name, t('auth.validation.password'), props)}
      label={label}
      autoComplete="current-password"
    />
  );
}

export function NewPasswordField({ name, label, ...props }: PasswordFieldProps) {
  const { t } = useTranslation();
  const limits = { min: zNewPassword.minLength, max: zNewPassword.maxLength };
  return (
    <PasswordField
      {...useFieldProps(name, t('auth.validation.length', limits), props)}
      label={label}
      hint={t('auth.passwordHint', limits)}
      autoComplete="new-password"
    />
  );
}
