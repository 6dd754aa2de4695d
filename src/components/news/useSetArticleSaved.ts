import { useTranslation } from 'react-i18next';
import type { NewsItem } from '../../api/generated';
import { useSetArticleSavedMutation } from '../../store/api/newsApi';
import { useServices } from '../../services/useServices';
import { showErrorToast, showToast, useOnlineGuard } from '../common';

/** Returns a function that saves an article or removes it from the saved ones, with Undo. */
export function useSetArticleSaved(): (item: NewsItem, isSaved: boolean) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const checkOnline = useOnlineGuard();
  const [setArticleSaved] = useSetArticleSavedMutation();

  async function sendChange(item: NewsItem, isSaved: boolean) {
    haptics.trigger('selection');
    const { error } = await setArticleSaved({ item, isSaved });
    if (error) return showErrorToast(error, t);
    if (isSaved) return showToast({ tone: 'success', message: t('news.saved.added') });
    showToast({
      message: t('news.saved.removed'),
      action: { label: t('common.undo'), onPress: () => void sendChange(item, true) },
    });
  }

  return (item, isSaved) => {
    if (checkOnline(t('news.saved.offline'))) void sendChange(item, isSaved);
  };
}
