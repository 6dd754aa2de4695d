import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, useColors } from '../../theme';
import { HeaderAction } from './HeaderAction';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = Omit<TextFieldProps, 'label'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
};

export function SearchField(fieldProps: SearchFieldProps) {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <TextField
      label={fieldProps.placeholder}
      isLabelHidden
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Search color={colors.textTertiary} size={18} />}
      trailing={
        fieldProps.value !== '' && (
          <HeaderAction
            icon={X}
            color="textTertiary"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => fieldProps.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
