import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme';
import { ValueRow } from '../common';
import type { ExplainStatistic, StatisticName } from './statisticNames';

export type StatisticRow = { name: StatisticName; value: string; color?: ColorName; accessory?: ReactNode };

type StatisticRowsProps = { rows: StatisticRow[]; onExplain: ExplainStatistic };

export function StatisticRows({ rows, onExplain }: StatisticRowsProps) {
  const { t } = useTranslation();
  return rows.map(({ name, ...rowProps }, index) => (
    <ValueRow
      key={name}
      label={t(`coin.statistics.${name}.name`)}
      onExplain={() => onExplain(name)}
      hasDivider={index < rows.length - 1}
      {...rowProps}
    />
  ));
}
