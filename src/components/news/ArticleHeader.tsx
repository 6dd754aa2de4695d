import Bookmark from 'lucide-react-native/icons/bookmark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { useGetSavedNewsQuery } from '../../store/api/newsApi';
import { useServices } from '../../services/useServices';
import { getDomain } from '../../domain/news/getDomain';
import { useCurrentUser } from '../../store/hooks';
import { useRequireAccount } from '../auth/useRequireAccount';
import { AppText, HeaderAction, showErrorToast, StackHeader } from '../common';
import { useSetArticleSaved } from './useSetArticleSaved';

/** `pageUrl` is the page on screen, which differs from the article's after a redirect or a followed link. */
export function ArticleHeader({ article, pageUrl }: { article: NewsItem; pageUrl: string }) {
  const { t } = useTranslation();
  const { sharing, links } = useServices();
  const requireAccount = useRequireAccount();
  const setArticleSaved = useSetArticleSaved();
  const { currentData: savedNews } = useGetSavedNewsQuery(undefined, { skip: useCurrentUser() === null });
  // The saved article of this story can be another publisher's.
  const savedItems = savedNews?.items.filter(({ clusterId }) => clusterId === article.clusterId) ?? [];
  const isSaved = savedItems.length > 0;
  const domain = getDomain(pageUrl);
  const showFailure = (error: unknown) => showErrorToast(error, t);

  function toggleSaved() {
    if (isSaved) savedItems.forEach((item) => setArticleSaved(item, false));
    else requireAccount(t('news.saved.signInReason'), { type: 'saveArticle', item: article });
  }

  const actions = (
    <>
      <HeaderAction
        icon={Bookmark}
        color={isSaved ? 'accent' : undefined}
        isFilled={isSaved}
        accessibilityLabel={isSaved ? t('news.saved.remove') : t('news.saved.add')}
        onPress={toggleSaved}
      />
      <HeaderAction
        icon={Share}
        accessibilityLabel={t('news.article.share')}
        onPress={() => void sharing.shareLink({ title: article.title, url: article.url }).catch(showFailure)}
      />
      <HeaderAction
        icon={ExternalLink}
        accessibilityLabel={t('news.article.openInBrowser')}
        onPress={() => void links.openExternalUrl(pageUrl).catch(showFailure)}
      />
    </>
  );

  return (
    <StackHeader actions={actions}>
      <View style={styles.titles}>
        {/* Another site must not appear under the publisher's name. */}
        {domain === getDomain(article.url) && (
          <AppText weight="semibold" role="heading" numberOfLines={1}>
            {article.source}
          </AppText>
        )}
        <AppText variant="bodySmall" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          {domain}
        </AppText>
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
