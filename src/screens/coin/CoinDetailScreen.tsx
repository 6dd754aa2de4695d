import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoinAboutTab } from '../../components/coin/CoinAboutTab';
import { CoinActionsFooter } from '../../components/coin/CoinActionsFooter';
import { CoinHeader } from '../../components/coin/CoinHeader';
import { CoinNewsTab } from '../../components/coin/CoinNewsTab';
import { CoinOverviewTab } from '../../components/coin/CoinOverviewTab';
import { CoinPlaceholder } from '../../components/coin/CoinPlaceholder';
import { useCoinFigures } from '../../components/coin/useCoinFigures';
import { ScreenContainer, TextTabs } from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { useLiveQuotes } from '../../store/market';
import { spacing } from '../../theme';

const TABS = ['overview', 'news', 'about'] as const;

export function CoinDetailScreen({ route }: RootScreenProps<'CoinDetail'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const { coin, figures, query } = useCoinFigures(coinId);
  useLiveQuotes();
  if (!coin) return <CoinPlaceholder query={query} />;

  return (
    <ScreenContainer testID="coin-detail">
      <CoinHeader coin={coin} />
      <TextTabs
        options={TABS.map((value) => ({ value, label: t(`coin.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        contentStyle={styles.tabs}
      />
      {tab === 'overview' && <CoinOverviewTab coin={coin} figures={figures} query={query} />}
      {tab === 'news' && <CoinNewsTab coinId={coinId} />}
      {tab === 'about' && <CoinAboutTab coin={coin} onShowOverview={() => setTab('overview')} />}
      <CoinActionsFooter coinId={coinId} name={coin.name} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
