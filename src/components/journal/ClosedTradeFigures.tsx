import { useTranslation } from 'react-i18next';
import type { MockTrade } from '../../api/generated';
import { getHoldMs, valuePosition } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { Card, getChangeColor, StatCell, StatGroup } from '../common';

/** The result against the planned risk, or the holding time of a trade without one, and the P/L of still holding. */
export function ClosedTradeFigures({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatSignedNumber } = useFormatters();
  const coin = useCoin(trade.coinId);
  const heldPnlUsdt = coin && valuePosition(trade, coin.priceUsd).pnlUsdt;
  const { plannedRiskUsdt, rMultiple } = trade;

  return (
    <Card>
      <StatGroup>
        {rMultiple === null ? (
          <StatCell label={t('trading.trade.holdingTime')} value={formatDuration(getHoldMs(trade, 0))} />
        ) : (
          <>
            <StatCell label={t('closedTrade.plannedRisk')} value={formatNumber(plannedRiskUsdt, 2)} />
            <StatCell
              label={t('closedTrade.result')}
              value={t('closedTrade.riskMultiple', { value: formatSignedNumber(rMultiple) })}
            />
          </>
        )}
        <StatCell
          label={t('closedTrade.ifHeld')}
          value={formatSignedNumber(heldPnlUsdt)}
          color={getChangeColor(heldPnlUsdt)}
        />
      </StatGroup>
    </Card>
  );
}
