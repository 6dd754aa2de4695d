import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { selectHasWaitingTransaction } from '../../store/portfolio/selectors';
import { CoinIcon } from '../markets/CoinIcon';
import { getWaitingTag } from '../writeQueue/getWaitingTag';
import { PortfolioRow } from './PortfolioRow';
import { useFeeTag } from './useFeeTag';
import { useTransactionTexts } from './useTransactionTexts';

export const TransactionRow = memo(function TransactionRow({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, coinId, note } = transaction;
  const { estimateTag, ...texts } = useTransactionTexts(transaction, useCoin(coinId)?.symbol ?? coinId);
  const feeTag = useFeeTag(transaction);
  const isWaiting = useAppSelector((state) => selectHasWaitingTransaction(state, 'id', id));

  return (
    <PortfolioRow
      {...texts}
      leading={<CoinIcon coinId={coinId} />}
      tags={[isWaiting && getWaitingTag(t), feeTag, estimateTag]}
      note={note}
      onPress={() => navigation.navigate('TransactionForm', { transactionId: id })}
      testID="transaction-row"
    />
  );
});
