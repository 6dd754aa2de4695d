import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../common';

export function NoMatchState({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyNotice
      icon={SearchX}
      title={t('markets.search.noMatchTitle', { query: query.trim() })}
      message={t('markets.search.noMatchMessage')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
      isCompact
    />
  );
}
