import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TradeStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { AppText, Button, Card, Sheet, StatCell, Touchable, useIsNarrowLayout } from '../common';
import { useOpenClosedTrade } from '../journal/useOpenClosedTrade';
import { useFigures, type Figure } from './useFigures';

/** Each figure opens its explanation. */
export function FiguresCard({ statistics }: { statistics: TradeStatistics }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openTrade = useOpenClosedTrade();
  const isNarrow = useIsNarrowLayout();
  const figures = useFigures(statistics);
  const [explainedName, setExplainedName] = useState<Figure['name']>('expectancy');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const explained = figures.find(({ name }) => name === explainedName);
  const explainedTrade = explained?.trade;
  const count = statistics.tradeCount;

  function explainFigure(name: Figure['name']) {
    setExplainedName(name);
    setIsSheetOpen(true);
  }

  function openExplainedTrade(tradeId: string) {
    setIsSheetOpen(false);
    openTrade(tradeId);
  }

  return (
    <Card style={styles.card} testID="statistics-figures">
      <View style={styles.grid}>
        {figures.map(({ name, value, color }) => {
          const label = t(`statistics.figure.${name}`);
          return (
            <Touchable
              key={name}
              accessibilityLabel={`${label}, ${value}`}
              onPress={() => explainFigure(name)}
              style={[styles.cell, isNarrow && styles.wideCell]}
            >
              <View>
                <StatCell label={label} value={value} color={color} />
              </View>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="bodySmall" color="textTertiary">
        {t('statistics.hint', { trades: t('statistics.tradeCount', { count, value: formatNumber(count) }) })}
      </AppText>
      <Sheet
        title={t(`statistics.figure.${explainedName}`)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText variant="title" color={explained?.color} isNumeric>
          {explained?.value}
          {explained?.isAmount && (
            <AppText variant="bodySmall" color="textSecondary">
              {' USDT'}
            </AppText>
          )}
        </AppText>
        <AppText color="textSecondary">{t(`statistics.explanation.${explainedName}`)}</AppText>
        {explainedTrade && (
          <Button
            label={t('statistics.openTrade')}
            variant="secondary"
            onPress={() => openExplainedTrade(explainedTrade.id)}
          />
        )}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: {
    width: '33.33%',
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  wideCell: { width: '50%', paddingRight: spacing.sm },
});
