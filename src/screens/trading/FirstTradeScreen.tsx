import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import {
  AppText,
  Button,
  Chip,
  ScreenContainer,
  ScreenScroll,
  StackHeader,
  StatCell,
  StickyFooter,
} from '../../components/common';
import { GuideStep } from '../../components/firstUse/GuideStep';
import { CoinListPlaceholder } from '../../components/markets/CoinListPlaceholder';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { INITIAL_CASH_USDT } from '../../domain/initialCash';
import { EMPTY_PLAN, snapLevel } from '../../domain/trading/tradePlan';
import { useFormatters } from '../../i18n/useFormatters';
import type { BuyDraft } from '../../routes/routes';
import { useCoin, useLiveQuotes, type MarketCoin } from '../../store/market';

const COIN_ID = 'bitcoin';
const AMOUNTS_USDT = [500, 1000, 2500];
const STOP_DISTANCES_PCT = [3, 5, 10];

/** Explains a buy with a stop, and passes it to the order form. It places no order itself. */
export function FirstTradeScreen() {
  const { t } = useTranslation();
  const coin = useCoin(COIN_ID);
  useLiveQuotes();
  return (
    <ScreenContainer testID="first-trade-screen">
      <StackHeader title={t('firstUse.trade.title')} />
      {coin ? (
        <FirstTradeSteps coin={coin} />
      ) : (
        <ScreenScroll>
          <CoinListPlaceholder />
        </ScreenScroll>
      )}
    </ScreenContainer>
  );
}

function FirstTradeSteps({ coin }: { coin: MarketCoin }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSignedNumber } = useFormatters();
  const requireAccount = useRequireAccount();
  const [amountUsdt, setAmountUsdt] = useState(1000);
  const [stopDistancePct, setStopDistancePct] = useState(5);
  const distance = formatPercent(stopDistancePct, 0);
  const changeUsdt = (amountUsdt * stopDistancePct) / 100;

  function openOrderForm() {
    const stopPriceUsd = snapLevel(
      'stopPriceUsd',
      Number(coin.priceUsd) * (1 - stopDistancePct / 100),
      coin.priceUsd,
    );
    const draft: BuyDraft = {
      amount: { value: String(amountUsdt), unit: 'usdt' },
      plan: { ...EMPTY_PLAN, stopPriceUsd },
    };
    requireAccount(t('trading.guest.reason'), {
      type: 'finishFirstTradeGuide',
      route: { name: 'Tabs', params: { screen: 'Trade', params: { coinId: coin.id, draft } } },
    });
  }

  return (
    <>
      <ScreenScroll>
        <StalePricesBanner />
        <AppText color="textSecondary">
          {t('firstUse.trade.introduction', { amount: formatNumber(INITIAL_CASH_USDT) })}
        </AppText>
        <GuideStep
          stepNumber={1}
          title={t('firstUse.trade.amountTitle')}
          explanation={t('firstUse.term.usdt')}
        >
          {AMOUNTS_USDT.map((amount) => (
            <Chip
              key={amount}
              variant="block"
              label={formatNumber(amount)}
              isSelected={amount === amountUsdt}
              onPress={() => setAmountUsdt(amount)}
            />
          ))}
        </GuideStep>
        <GuideStep
          stepNumber={2}
          title={t('firstUse.trade.stopTitle')}
          explanation={t('firstUse.trade.stopExplanation')}
        >
          {STOP_DISTANCES_PCT.map((distancePct) => (
            <Chip
              key={distancePct}
              variant="block"
              label={formatPercent(distancePct, 0)}
              isSelected={distancePct === stopDistancePct}
              onPress={() => setStopDistancePct(distancePct)}
            />
          ))}
        </GuideStep>
        <GuideStep
          stepNumber={3}
          title={t('firstUse.trade.outcomeTitle')}
          explanation={t('firstUse.term.profitAndLoss')}
        >
          <View style={styles.outcome}>
            <StatCell
              label={t('firstUse.trade.ifFalls', { distance })}
              value={`${formatSignedNumber(-changeUsdt)} USDT`}
              color="negative"
            />
          </View>
          <View style={styles.outcome}>
            <StatCell
              label={t('firstUse.trade.ifRises', { distance })}
              value={`${formatSignedNumber(changeUsdt)} USDT`}
              color="positive"
            />
          </View>
        </GuideStep>
      </ScreenScroll>
      <StickyFooter>
        <Button label={t('firstUse.trade.review')} onPress={openOrderForm} />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({ outcome: { flex: 1 } });
