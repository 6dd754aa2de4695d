import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { createStyles, getTint, radii, sizes, spacing, useColors } from '../../theme';
import { AppText, Touchable } from '../common';

type LanguageGridProps = {
  selectedLanguages: readonly Language[];
  onSelect: (language: Language) => void;
  isMultiSelect?: boolean;
};

export function LanguageGrid({ selectedLanguages, onSelect, isMultiSelect = false }: LanguageGridProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role={isMultiSelect ? 'group' : 'radiogroup'} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = selectedLanguages.includes(language);
        return (
          <Touchable
            key={language}
            role={isMultiSelect ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            accessibilityLabel={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            onPress={() => onSelect(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText weight="medium" color={isSelected ? 'accent' : 'textPrimary'}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && <Check color={colors.accentText} size={sizes.iconSmall} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
