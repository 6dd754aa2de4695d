import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnlineGuard } from '../common';

/** The returned function opens feedback on `tradeIds`, or on the latest trades without them. */
export function useOpenFeedback(): (tradeIds?: string[]) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();
  return (tradeIds) => {
    if (checkOnline(t('feedback.offline'))) navigation.navigate('TradeFeedback', { tradeIds });
  };
}
