import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ZERO } from '../../domain/portfolio/holdings';
import { useCoin } from '../../store/market';
import { Card, getChangeColor, IconTile, ListRow } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';
import { useValuedHolding } from './useValuedHoldings';

/** Renders nothing unless the user holds the coin. */
export function CoinHoldingCard({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPnl, formatQuantity, formatUsdAmount } = usePrivateFormatters();
  const coin = useCoin(coinId);
  const holding = useValuedHolding(coinId);
  if (!holding?.quantity.gt(ZERO)) return null;

  return (
    <Card variant="list" testID="coin-holding-card">
      <ListRow
        leading={<IconTile icon={Wallet} />}
        title={t('portfolio.yourHolding')}
        subtitle={formatQuantity(holding.quantity, coin?.symbol)}
        value={formatUsdAmount(holding.valueUsd)}
        detail={formatPnl(holding)}
        detailColor={getChangeColor(holding.pnlUsd)}
        hasDivider={false}
        onPress={() => navigation.navigate('Holding', { coinId })}
      />
    </Card>
  );
}
