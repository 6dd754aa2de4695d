import { useTranslation } from 'react-i18next';
import type { Language } from '../../i18n/languages';
import { AppText, Sheet, showToast } from '../common';
import { LanguageGrid } from '../settings/LanguageGrid';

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
      <LanguageGrid selectedLanguages={languages} onSelect={toggleLanguage} isMultiSelect />
    </Sheet>
  );
}
