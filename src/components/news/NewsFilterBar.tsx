import Languages from 'lucide-react-native/icons/languages';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, type Language } from '../../i18n/languages';
import { useCoin } from '../../store/market';
import { Chip, ChipRow } from '../common';

const SECTIONS = ['latest', 'myCoins', 'analysis'] as const;

export type NewsSection = (typeof SECTIONS)[number];

type NewsFilterBarProps = {
  section: NewsSection;
  coinId: string | undefined;
  languages: Language[];
  onSectionChange: (section: NewsSection) => void;
  onCoinPress: () => void;
  onCoinClear: () => void;
  onLanguagesPress: () => void;
};

export function NewsFilterBar({
  section,
  coinId,
  languages,
  onSectionChange,
  onCoinPress,
  onCoinClear,
  onLanguagesPress,
}: NewsFilterBarProps) {
  const { t } = useTranslation();
  const coin = useCoin(coinId);
  const languageNames = languages.map((language) => LANGUAGE_NAMES[language]).join(', ');

  // An active coin filter comes first, and the key scrolls the row back, so the filter is never out of view.
  return (
    <ChipRow key={coinId}>
      {coinId !== undefined && (
        <Chip
          icon={X}
          label={coin?.symbol ?? coinId}
          accessibilityLabel={t('news.filters.clearCoin', { name: coin?.name ?? coinId })}
          isSelected
          onPress={onCoinClear}
        />
      )}
      {SECTIONS.map((value) => (
        <Chip
          key={value}
          label={t(`news.sections.${value}`)}
          isSelected={value === section}
          onPress={() => onSectionChange(value)}
        />
      ))}
      <Chip
        icon={ListFilter}
        label={t('news.filters.coin')}
        accessibilityLabel={t('news.filters.chooseCoin')}
        onPress={onCoinPress}
      />
      <Chip
        icon={Languages}
        label={languageNames}
        accessibilityLabel={`${t('news.languages.title')}: ${languageNames}`}
        onPress={onLanguagesPress}
      />
    </ChipRow>
  );
}
