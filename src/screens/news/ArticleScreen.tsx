import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { isRefusalError } from '../../api/apiError';
import { useGetNewsItemQuery } from '../../store/api/newsApi';
import {
  EmptyNotice,
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  StackHeader,
} from '../../components/common';
import { ArticleBrowser } from '../../components/news/ArticleBrowser';
import { ArticleSkeleton } from '../../components/news/ArticleSkeleton';
import type { RootScreenProps } from '../../routes/routes';

/** The route carries an id and no URL, so a deep link cannot open an arbitrary page inside the app. */
export function ArticleScreen({ route, navigation }: RootScreenProps<'Article'>) {
  const { t } = useTranslation();
  const {
    currentData: cluster,
    error,
    isFetching,
    refetch,
  } = useGetNewsItemQuery(route.params.newsItemId, { refetchOnMountOrArgChange: false });

  function renderPlaceholder() {
    if (isFetching || !isRefusalError(error))
      return <QueryPlaceholder query={{ error, isFetching, refetch }} skeleton={<ArticleSkeleton />} />;
    const openNewsTab = () => navigation.popTo('Tabs', { screen: 'News' });
    return (
      <EmptyNotice
        icon={Newspaper}
        title={t('news.article.unavailable')}
        action={{ label: t('news.showLatest'), onPress: openNewsTab }}
      />
    );
  }

  return (
    <ScreenContainer testID="article-screen">
      {cluster ? (
        <ArticleBrowser key={cluster.id} cluster={cluster} />
      ) : (
        <>
          <StackHeader />
          <ScreenScroll>{renderPlaceholder()}</ScreenScroll>
        </>
      )}
    </ScreenContainer>
  );
}
