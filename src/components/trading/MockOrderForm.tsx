import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MockAccount, MockOrderReceipt } from '../../api/generated';
import type { OrderSide } from '../../domain/trading/orderSize';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Card, SegmentedControl } from '../common';
import { CoinListPlaceholder } from '../markets/CoinListPlaceholder';
import { BuyPanel } from './BuyPanel';
import { OrderCoinRow } from './OrderCoinRow';
import { ReceiptSheet } from './ReceiptSheet';
import { SellPanel } from './SellPanel';

export type OrderSelection = { coinId: string; side: OrderSide };

type MockOrderFormProps = {
  account: MockAccount;
  selection: OrderSelection;
  onSelectionChange: (selection: OrderSelection) => void;
  onFilled: (side: OrderSide) => void;
};

export function MockOrderForm({ account, selection, onSelectionChange, onFilled }: MockOrderFormProps) {
  const { t } = useTranslation();
  const { coinId, side } = selection;
  const coin = useCoin(coinId);
  const [receipt, setReceipt] = useState<MockOrderReceipt>();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const heldCoinIds = account.positions.map((position) => position.coinId);
  const position = account.positions.find((candidate) => candidate.coinId === coinId);

  function selectSide(nextSide: OrderSide) {
    const nextCoinId = nextSide === 'sell' && !position ? (heldCoinIds[0] ?? coinId) : coinId;
    onSelectionChange({ coinId: nextCoinId, side: nextSide });
  }

  function showReceipt(nextReceipt: MockOrderReceipt) {
    setReceipt(nextReceipt);
    setIsReceiptOpen(true);
    onSelectionChange({ coinId, side: 'buy' });
    onFilled(nextReceipt.order.side);
  }

  return (
    <Card style={styles.card} testID="order-form">
      <SegmentedControl
        options={[
          { value: 'buy', label: t('common.buy'), color: 'positive' },
          { value: 'sell', label: t('common.sell'), color: 'negative' },
        ]}
        value={side}
        onChange={selectSide}
        isOnCard
      />
      <OrderCoinRow
        coinId={coinId}
        heldCoinIds={heldCoinIds}
        onSelect={(nextCoinId) => onSelectionChange({ coinId: nextCoinId, side })}
      />
      {!coin && <CoinListPlaceholder />}
      {coin && <BuyPanel account={account} coin={coin} isHidden={side !== 'buy'} onFilled={showReceipt} />}
      {coin && side === 'sell' && (
        <SellPanel key={position?.id} position={position} coin={coin} onFilled={showReceipt} />
      )}
      {receipt && (
        <ReceiptSheet receipt={receipt} isOpen={isReceiptOpen} onClose={() => setIsReceiptOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
