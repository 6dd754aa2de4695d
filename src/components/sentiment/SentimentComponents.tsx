import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sentiment } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText, Card, Divider, ProgressBar, SectionHeader } from '../common';
import { IndicatorBlock } from './IndicatorBlock';

const COMPONENT_NAMES = ['momentum', 'breadth', 'volatility'] as const;

export function SentimentComponents({ components }: { components: NonNullable<Sentiment['components']> }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSignedPercent } = useFormatters();
  const percents = {
    momentum: formatSignedPercent(components.momentum.inputPct),
    breadth: formatPercent(components.breadth.inputPct, 0),
    volatility: formatPercent(components.volatility.inputPct, 1),
  };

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
        <AppText variant="bodySmall" color="textTertiary">
          {t('sentiment.components.note')}
        </AppText>
      </Card>
    </>
  );
}
