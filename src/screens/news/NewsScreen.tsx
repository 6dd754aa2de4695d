import Bookmark from 'lucide-react-native/icons/bookmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, HeaderAction, ScreenContainer, TabHeader } from '../../components/common';
import { CoinPickerSheet } from '../../components/markets/CoinPickerSheet';
import { MyCoinsPrompt } from '../../components/news/MyCoinsPrompt';
import { NewsFeed } from '../../components/news/NewsFeed';
import { NewsFilterBar, type NewsSection } from '../../components/news/NewsFilterBar';
import { NewsLanguageSheet } from '../../components/news/NewsLanguageSheet';
import { StaleNewsBanner } from '../../components/news/StaleNewsBanner';
import { useGuestLanguageTransfer } from '../../components/news/useGuestLanguageTransfer';
import { useNewsFeed } from '../../components/news/useNewsFeed';
import { useNewsLanguages } from '../../components/news/useNewsLanguages';
import type { TabScreenProps } from '../../routes/routes';
import { useLiveQuotes } from '../../store/market';
import { useMyCoinIds } from '../../store/portfolio/useMyCoinIds';

/** Keeps the request line within the 8 KB that proxies accept. */
const MAX_FILTER_COIN_COUNT = 300;

export function NewsScreen({ route, navigation }: TabScreenProps<'News'>) {
  const { t } = useTranslation();
  const myCoinIds = useMyCoinIds();
  const { languages, setLanguages } = useNewsLanguages();
  const [chosenSection, setChosenSection] = useState<NewsSection>('latest');
  const [openSheet, setOpenSheet] = useState<'coin' | 'languages' | null>(null);
  useLiveQuotes();
  useGuestLanguageTransfer();

  const coinId = route.params?.coinId;
  // One coin replaces My coins, and narrows the other sections.
  const section = coinId && chosenSection === 'myCoins' ? 'latest' : chosenSection;
  const filter = {
    language: languages.join(','),
    coinId: section === 'myCoins' ? myCoinIds.slice(0, MAX_FILTER_COIN_COUNT).sort().join(',') : coinId,
    analysis: section === 'analysis' ? 'true' : undefined,
  };
  const isMyCoinsEmpty = section === 'myCoins' && myCoinIds.length === 0;
  const feed = useNewsFeed(isMyCoinsEmpty ? undefined : filter);

  function applyFilter(nextSection: NewsSection, nextCoinId?: string) {
    setChosenSection(nextSection);
    navigation.setParams({ coinId: nextCoinId });
  }

  const closeSheet = () => setOpenSheet(null);
  const emptyState =
    section === 'latest' && !coinId ? (
      <EmptyNotice
        icon={Newspaper}
        title={t('news.empty.title')}
        message={t('news.empty.message')}
        action={{ label: t('news.empty.action'), onPress: () => setOpenSheet('languages') }}
      />
    ) : (
      <EmptyNotice
        icon={Newspaper}
        title={t('news.empty.filtered')}
        action={{ label: t('news.showLatest'), onPress: () => applyFilter('latest') }}
      />
    );

  return (
    <ScreenContainer testID="news-screen">
      <TabHeader
        title={t('news.title')}
        actions={
          <>
            <HeaderAction
              icon={Search}
              accessibilityLabel={t('news.search.placeholder')}
              onPress={() => navigation.navigate('NewsSearch')}
            />
            <HeaderAction
              icon={Bookmark}
              accessibilityLabel={t('news.saved.title')}
              onPress={() => navigation.navigate('SavedNews')}
            />
          </>
        }
      />
      <StaleNewsBanner query={feed.query} />
      <NewsFilterBar
        section={section}
        coinId={coinId}
        languages={languages}
        onSectionChange={(nextSection) =>
          applyFilter(nextSection, nextSection === 'myCoins' ? undefined : coinId)
        }
        onCoinPress={() => setOpenSheet('coin')}
        onCoinClear={() => applyFilter(section)}
        onLanguagesPress={() => setOpenSheet('languages')}
      />
      {isMyCoinsEmpty ? (
        <MyCoinsPrompt />
      ) : (
        <NewsFeed key={JSON.stringify(filter)} feed={feed} hasLeadCard emptyState={emptyState} />
      )}
      <CoinPickerSheet
        isOpen={openSheet === 'coin'}
        onClose={closeSheet}
        title={t('news.filters.chooseCoin')}
        selectedCoinIds={coinId ? [coinId] : []}
        suggestedCoinIds={myCoinIds}
        onSelect={(selectedCoinId) => navigation.setParams({ coinId: selectedCoinId })}
      />
      <NewsLanguageSheet
        isOpen={openSheet === 'languages'}
        onClose={closeSheet}
        languages={languages}
        onChange={(nextLanguages) => void setLanguages(nextLanguages)}
      />
    </ScreenContainer>
  );
}
