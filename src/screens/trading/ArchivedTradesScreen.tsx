import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedList } from '../../store/api/usePagedList';
import {
  EmptyNotice,
  PagedListView,
  ScreenContainer,
  StackHeader,
  StaleQueryBanner,
} from '../../components/common';
import { useOpenClosedTrade } from '../../components/journal/useOpenClosedTrade';
import { TradeListItem } from '../../components/trading/TradeListItem';
import { useClosedTradesQuery } from '../../components/trading/useClosedTradesQuery';
import { spacing } from '../../theme';

export function ArchivedTradesScreen() {
  const { t } = useTranslation();
  const query = useClosedTradesQuery({ archived: true });
  const trades = usePagedList(query);
  const openTrade = useOpenClosedTrade();
  return (
    <ScreenContainer>
      <StackHeader title={t('trading.archive.title')} />
      <StaleQueryBanner subject="data" query={query} style={styles.banner} />
      <PagedListView
        list={trades}
        renderItem={(trade) => <TradeListItem trade={trade} onPress={openTrade} />}
        emptyState={
          <EmptyNotice
            icon={Archive}
            title={t('trading.archive.empty')}
            message={t('trading.archive.hint')}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
