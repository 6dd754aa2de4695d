import { sum } from 'd3-array';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sentiment } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, Card, Divider, ProgressBar, SectionHeader } from '../common';
import { IndicatorBlock } from './IndicatorBlock';

const COMPONENT_NAMES = ['momentum', 'breadth', 'volatility'] as const;

type SentimentComponentsProps = {
  components: NonNullable<Sentiment['components']>;
  indexValue: number | null;
};

export function SentimentComponents({ components, indexValue }: SentimentComponentsProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSignedPercent } = useFormatters();
  const percents = {
    momentum: formatSignedPercent(components.momentum.inputPct),
    breadth: formatPercent(components.breadth.score, 0),
    volatility: formatPercent(components.volatility.inputPct, 1),
  };
  const scores = COMPONENT_NAMES.map((component) => components[component].score);
  const isExactMean = sum(scores) % scores.length === 0;
  const equation = `(${scores.join(' + ')}) ÷ ${scores.length} ${isExactMean ? '=' : '≈'} ${formatNumber(indexValue)}`;

  return (
    <>
      <SectionHeader title={t('sentiment.components.title')} />
      <Card>
        {COMPONENT_NAMES.map((component) => {
          const name = t(`sentiment.components.${component}.name`);
          const { score } = components[component];
          return (
            <Fragment key={component}>
              <IndicatorBlock
                name={name}
                value={formatNumber(score)}
                explanation={t(`sentiment.components.${component}.explanation`, {
                  percent: percents[component],
                })}
              >
                <ProgressBar fraction={score / 100} accessibilityLabel={name} />
              </IndicatorBlock>
              <Divider />
            </Fragment>
          );
        })}
        <AppText weight="semibold" isNumeric>
          {equation}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {t('sentiment.components.note')}
        </AppText>
      </Card>
    </>
  );
}
