import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockOrder, MockTrade } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { hasExitPlan } from '../../domain/trading/tradePlan';
import { valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import {
  AppText,
  Card,
  getChangeColor,
  IconTile,
  ListRow,
  SectionHeader,
  SignedText,
  TextButton,
  ValueRow,
} from '../common';
import { JournalSection } from '../journal/JournalSection';
import { ExitPlanCard } from './plan/ExitPlanCard';
import { PositionChart } from './PositionChart';

type PositionSectionsProps = { position: MockTrade; orders: MockOrder[] | undefined };

/** An open position's P/L, chart, exit plan, size and reason. */
export function PositionSections({ position, orders }: PositionSectionsProps) {
  const { t } = useTranslation();
  const format = useFormatters();
  const navigation = useNavigation();
  const coin = useCoin(position.coinId);
  const valuation = coin && valuePosition(position, coin.priceUsd);
  const editPlan = () => navigation.navigate('ExitPlan', { tradeId: position.id });

  return (
    <>
      <View accessible style={styles.result}>
        <AppText variant="bodySmall" color="textSecondary">
          {t('trading.trade.unrealizedPnl')}
        </AppText>
        <SignedText variant="display" weight="bold" value={valuation?.pnlUsdt} testID="trade-pnl">
          {format.formatSignedNumber(valuation?.pnlUsdt)}
          <AppText color="textSecondary">{' USDT'}</AppText>
        </SignedText>
        {coin && (
          <AppText color="textTertiary" isNumeric>
            <AppText weight="medium" color={getChangeColor(valuation?.returnPct)} isNumeric>
              {format.formatSignedPercent(valuation?.returnPct)}
            </AppText>
            {` · ${t('trading.position.price', { symbol: coin.symbol, price: format.formatPlainPrice(coin.priceUsd) })}`}
          </AppText>
        )}
      </View>
      {coin && <PositionChart position={position} coin={coin} orders={orders} />}

      <SectionHeader
        title={t('trading.plan.exitPlan')}
        action={
          hasExitPlan(position) && (
            <TextButton
              isTrailing
              label={t('common.edit')}
              accessibilityLabel={t('trading.plan.edit')}
              onPress={editPlan}
            />
          )
        }
      />
      {hasExitPlan(position) ? (
        <ExitPlanCard position={position} priceUsd={coin?.priceUsd} />
      ) : (
        <Card variant="list">
          <ListRow
            leading={<IconTile icon={ShieldCheck} />}
            title={t('trading.plan.add')}
            subtitle={t('trading.plan.automatic')}
            hasChevron
            hasDivider={false}
            onPress={editPlan}
            testID="add-exit-plan"
          />
        </Card>
      )}

      <View>
        <ValueRow
          label={t('trading.trade.quantity')}
          value={format.formatQuantity(shortenQuantity(position.quantity, FORM_DIGIT_COUNT), coin?.symbol)}
          hasDivider
        />
        <ValueRow
          label={t('trading.trade.entryPrice')}
          value={format.formatUsdtPrice(position.entryPrice)}
          hasDivider
        />
        <ValueRow
          label={t('trading.trade.cost')}
          value={format.formatUsdtAmount(position.costUsdt)}
          hasDivider
        />
        <ValueRow label={t('trading.trade.value')} value={format.formatUsdtAmount(valuation?.valueUsdt)} />
      </View>

      <JournalSection trade={position} />
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: 2, paddingTop: spacing.xs },
});
