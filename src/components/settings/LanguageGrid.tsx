import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { colors, getTint, radii, sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

type LanguageGridProps = { value: Language; onChange: (language: Language) => void };

export function LanguageGrid({ value, onChange }: LanguageGridProps) {
  return (
    <View role="radiogroup" style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language === value;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            onPress={() => onChange(language)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText weight="medium" color={isSelected ? 'accent' : 'textPrimary'}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            {isSelected && <Check color={colors.accent} size={sizes.iconSmall} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
});
