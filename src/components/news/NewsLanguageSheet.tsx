import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { AppText, ListRow, Sheet, showToast } from '../common';

type NewsLanguageSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  languages: Language[];
  onChange: (languages: Language[]) => void;
};

export function NewsLanguageSheet({ isOpen, onClose, languages, onChange }: NewsLanguageSheetProps) {
  const { t } = useTranslation();

  function toggleLanguage(language: Language) {
    const nextLanguages = languages.includes(language)
      ? languages.filter((other) => other !== language)
      : [...languages, language];
    if (nextLanguages.length > 0) onChange(nextLanguages);
    else showToast({ message: t('news.languages.atLeastOne') });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('news.languages.title')}>
      <AppText color="textSecondary">{t('news.languages.message')}</AppText>
      <View>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={languages.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
