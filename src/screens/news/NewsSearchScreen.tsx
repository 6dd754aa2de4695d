import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyNotice,
  ScreenContainer,
  ScreenScroll,
  SearchField,
  StackHeader,
} from '../../components/common';
import { NewsFeed } from '../../components/news/NewsFeed';
import { SearchSuggestions } from '../../components/news/SearchSuggestions';
import { useNewsFeed } from '../../components/news/useNewsFeed';
import { useNewsLanguages } from '../../components/news/useNewsLanguages';
import { useLiveQuotes } from '../../store/market';
import { spacing } from '../../theme';

const DEBOUNCE_DELAY_MS = 300;
const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 100;

export function NewsSearchScreen() {
  const { t } = useTranslation();
  const { languages } = useNewsLanguages();
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const isSearchable = search.length >= MIN_SEARCH_LENGTH;
  const feed = useNewsFeed(isSearchable ? { language: languages.join(','), search } : undefined);
  useLiveQuotes();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const emptyState = (
    <EmptyNotice
      icon={SearchX}
      title={t('news.search.noMatch', { search })}
      message={t('news.search.noMatchHint')}
      action={{ label: t('common.clearSearch'), onPress: () => setText('') }}
      isCompact
    />
  );

  return (
    <ScreenContainer testID="news-search-screen">
      <StackHeader>
        <View style={styles.field}>
          <SearchField
            autoFocus
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_LENGTH}
            placeholder={t('news.search.placeholder')}
          />
        </View>
      </StackHeader>
      {isSearchable ? (
        <NewsFeed key={search} feed={feed} emptyState={emptyState} />
      ) : (
        <ScreenScroll>
          <EmptyNotice icon={Search} title={t('news.search.hint')} isCompact />
          <SearchSuggestions onSelect={setText} />
        </ScreenScroll>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingRight: spacing.md },
});
