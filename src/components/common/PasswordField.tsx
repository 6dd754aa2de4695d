import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { HeaderAction } from './HeaderAction';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <HeaderAction
          icon={isVisible ? EyeOff : Eye}
          color="textTertiary"
          accessibilityLabel={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md },
});
