import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_NAMES } from '../../domain/chart/indicators';
import { indicatorToggled } from '../../store/coin/chartSettingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText, ListRow, Sheet, Switch } from '../common';

type IndicatorSheetProps = { isOpen: boolean; onClose: () => void };

export function IndicatorSheet({ isOpen, onClose }: IndicatorSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const indicators = useAppSelector((state) => state.chartSettings.indicators);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('coin.indicators.title')}>
      <View>
        {INDICATOR_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`coin.indicators.${name}.name`)}
            subtitle={t(`coin.indicators.${name}.description`)}
            hasDivider
            style={styles.row}
            trailing={
              <Switch
                value={indicators[name] ?? false}
                onValueChange={(isEnabled) => dispatch(indicatorToggled({ name, isEnabled }))}
                accessibilityLabel={t(`coin.indicators.${name}.name`)}
              />
            }
          />
        ))}
      </View>
      <AppText variant="bodySmall" color="textTertiary">
        {t('coin.indicators.note')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
