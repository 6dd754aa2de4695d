import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TradeStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoins } from '../../store/market';
import { Button, getChangeColor, ListRow, TextTabs } from '../common';
import { CoinIcon } from '../markets/CoinIcon';

const DIMENSIONS = ['reason', 'coin', 'exit'] as const;
const PAGE_ROW_COUNT = 20;

type BreakdownRow = {
  title: string;
  coinId?: string;
  tradeCount: number;
  winCount: number;
  netPnlUsdt: string;
};

export function ResultBreakdown({ statistics }: { statistics: TradeStatistics }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSignedNumber } = useFormatters();
  const [dimension, setDimension] = useState<(typeof DIMENSIONS)[number]>('reason');
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const coinsById = useCoins(statistics.byCoin.slice(0, rowCount).map(({ coinId }) => coinId));

  const rowsByDimension: Record<typeof dimension, BreakdownRow[]> = {
    reason: statistics.bySetupTag.map(({ setupTag, ...result }) => ({
      title: setupTag ? t(`journal.setupTag.${setupTag}`) : t('statistics.noReason'),
      ...result,
    })),
    coin: statistics.byCoin.map((result) => ({
      title: coinsById[result.coinId]?.symbol ?? result.coinId,
      ...result,
    })),
    exit: statistics.byExitReason.map(({ exitReason, ...result }) => ({
      title: exitReason === 'reset' ? t('trading.trade.closedByReset') : t(`closedTrade.exit.${exitReason}`),
      ...result,
    })),
  };
  const rows = rowsByDimension[dimension];

  return (
    <View testID="result-breakdown">
      <TextTabs
        options={DIMENSIONS.map((value) => ({ value, label: t(`statistics.breakdown.${value}`) }))}
        value={dimension}
        onChange={setDimension}
      />
      {rows.slice(0, rowCount).map(({ title, coinId, tradeCount, winCount, netPnlUsdt }, index) => (
        <ListRow
          key={coinId ?? title}
          leading={coinId && <CoinIcon coinId={coinId} />}
          title={title}
          subtitle={t('statistics.groupSummary', {
            trades: t('statistics.tradeCount', { count: tradeCount, value: formatNumber(tradeCount) }),
            winRate: formatPercent((100 * winCount) / tradeCount, 0),
          })}
          value={formatSignedNumber(netPnlUsdt)}
          valueColor={getChangeColor(netPnlUsdt)}
          hasDivider={index < rows.length - 1}
        />
      ))}
      {rows.length > rowCount && (
        <Button
          label={t('statistics.showMore')}
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}
