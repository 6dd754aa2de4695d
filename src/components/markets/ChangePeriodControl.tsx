import { useTranslation } from 'react-i18next';
import { CHANGE_PERIODS } from '../../domain/markets/changePeriods';
import { useChangePeriod, useSelectChangePeriod } from '../../store/market/useChangePeriod';
import { SegmentedControl } from '../common';

/** Selects the period in the views that have no change column. */
export function ChangePeriodControl() {
  const { t } = useTranslation();
  const period = useChangePeriod();
  const selectPeriod = useSelectChangePeriod();
  const options = CHANGE_PERIODS.map((value) => ({
    value,
    label: t(`markets.periods.${value}.label`),
    accessibilityLabel: t(`markets.periods.${value}.name`),
  }));
  return <SegmentedControl options={options} value={period} onChange={selectPeriod} />;
}
