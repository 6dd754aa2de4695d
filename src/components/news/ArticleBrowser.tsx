import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { useRecordArticleOpenedMutation } from '../../store/api/newsApi';
import { getDomain } from '../../domain/news/getDomain';
import { listClusterArticles } from '../../domain/news/clusters';
import { useAppDispatch, useCurrentUser, useIsOnline } from '../../store/hooks';
import { clusterRead } from '../../store/news/newsSlice';
import { spacing } from '../../theme';
import { Chip, ChipRow } from '../common';
import { ArticleHeader } from './ArticleHeader';
import { ArticlePage } from './ArticlePage';

/** Shows one article of `cluster` at a time, with a chip for each of its publishers. */
export function ArticleBrowser({ cluster }: { cluster: NewsItem }) {
  const dispatch = useAppDispatch();
  const isSignedIn = useCurrentUser() !== null;
  const isOnline = useIsOnline();
  const [recordArticleOpened] = useRecordArticleOpenedMutation();
  const [{ articleId, pageUrl }, setPage] = useState({ articleId: cluster.id, pageUrl: cluster.url });
  const articles = listClusterArticles(cluster);
  const article = articles.find(({ id }) => id === articleId) ?? cluster;

  useEffect(() => {
    if (isOnline) dispatch(clusterRead(cluster));
  }, [cluster, isOnline, dispatch]);

  useEffect(() => {
    if (isSignedIn && isOnline) void recordArticleOpened(articleId);
  }, [articleId, isSignedIn, isOnline, recordArticleOpened]);

  function handleUrlChange(url: string) {
    // A web view also reports "about:blank", which must reach neither the header nor the system browser.
    if (getDomain(url)) setPage({ articleId, pageUrl: url });
  }

  return (
    <>
      <ArticleHeader article={article} pageUrl={pageUrl} />
      {articles.length > 1 && (
        <View style={styles.publishers}>
          <ChipRow>
            {articles.map(({ id, source, url }) => (
              <Chip
                key={id}
                label={source}
                isSelected={id === articleId}
                onPress={() => id !== articleId && setPage({ articleId: id, pageUrl: url })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ArticlePage key={articleId} article={article} onUrlChange={handleUrlChange} />
    </>
  );
}

const styles = StyleSheet.create({
  publishers: { marginBottom: spacing.xs },
});
