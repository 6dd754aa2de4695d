import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import type { OrderSide } from '../../domain/trading/orderSize';
import type { TabRouteParams } from '../../routes/routes';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Banner, InputBlocker, SegmentedControl, useFontScale } from '../common';
import { CoinListPlaceholder } from '../markets/CoinListPlaceholder';
import { BuyPanel } from './BuyPanel';
import { OrderChart } from './OrderChart';
import { OrderCoinRow } from './OrderCoinRow';
import { OrderTypeSelect, type OrderType } from './OrderTypeSelect';
import { SellPanel } from './SellPanel';
import type { OrderPlacement } from './useOrderPlacement';

const DEFAULT_COIN_ID = 'bitcoin';
/** At the default text size. With less room, the order type moves below Buy and Sell. */
const MIN_SIDES_WIDTH = 176;

type MockOrderFormProps = {
  account: MockAccount;
  initialOrder: TabRouteParams['Trade'];
  placement: OrderPlacement;
  onCancelEdit: () => void;
};

export function MockOrderForm({ account, initialOrder = {}, placement, onCancelEdit }: MockOrderFormProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { draft } = initialOrder;
  const [coinId, setCoinId] = useState(initialOrder.coinId ?? DEFAULT_COIN_ID);
  const [side, setSide] = useState(initialOrder.side ?? 'buy');
  const [type, setType] = useState<OrderType>(draft?.limitPriceUsd ? 'limit' : 'market');
  const coin = useCoin(coinId);
  const heldCoinIds = account.positions.map((position) => position.coinId);
  const position = account.positions.find((candidate) => candidate.coinId === coinId);
  const isEdit = draft?.editedOrder !== undefined;

  function selectCoin(nextCoinId: string) {
    placement.clearFailure();
    setCoinId(nextCoinId);
  }

  function selectSide(nextSide: OrderSide) {
    selectCoin(nextSide === 'sell' && !position ? (heldCoinIds[0] ?? coinId) : coinId);
    setSide(nextSide);
  }

  function selectType(nextType: OrderType) {
    placement.clearFailure();
    setType(nextType);
  }

  return (
    <View
      // Android would otherwise fade each child separately, and show a field's text through its cover.
      needsOffscreenAlphaCompositing={placement.isChecking}
      style={[styles.form, placement.isChecking && styles.blocked]}
      testID="order-form"
    >
      <View>
        <OrderCoinRow coinId={coinId} heldCoinIds={heldCoinIds} onSelect={selectCoin} />
        {coin ? <OrderChart coin={coin} /> : <CoinListPlaceholder />}
      </View>
      {isEdit ? (
        <Banner
          icon={Pencil}
          message={t('trading.limit.editing')}
          action={{ label: t('common.back'), onPress: onCancelEdit }}
        />
      ) : (
        <View style={styles.choices}>
          <SegmentedControl
            options={[
              { value: 'buy', label: t('common.buy'), color: 'positive' },
              { value: 'sell', label: t('common.sell'), color: 'negative' },
            ]}
            value={side}
            onChange={selectSide}
            style={[styles.sides, { flexBasis: MIN_SIDES_WIDTH * fontScale }]}
          />
          <OrderTypeSelect
            value={side === 'buy' ? type : 'market'}
            onChange={selectType}
            disabled={side === 'sell'}
          />
        </View>
      )}
      {coin && (
        <BuyPanel
          account={account}
          coin={coin}
          draft={draft}
          isLimit={type === 'limit'}
          placement={placement}
          isHidden={side !== 'buy'}
        />
      )}
      {coin && side === 'sell' && <SellPanel position={position} coin={coin} placement={placement} />}
      {(placement.isPlacing || placement.isChecking) && <InputBlocker />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  blocked: { opacity: 0.5 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sides: { flexGrow: 100 },
});
