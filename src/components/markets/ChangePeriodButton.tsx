import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHANGE_PERIODS, type ChangePeriod } from '../../domain/markets/changePeriods';
import { useChangePeriod, useSelectChangePeriod } from '../../store/market/useChangePeriod';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { ListRow, Sheet, Touchable } from '../common';

/** Positioned at the screen's right edge, and its target includes the screen margin. */
export function ChangePeriodButton() {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const period = useChangePeriod();
  const selectPeriod = useSelectChangePeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAndClose(nextPeriod: ChangePeriod) {
    setIsSheetOpen(false);
    selectPeriod(nextPeriod);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('markets.periodPicker.open')}
        aria-valuetext={t(`markets.periods.${period}.name`)}
        onPress={() => setIsSheetOpen(true)}
        hitSlop={{ left: spacing.xs }}
        style={styles.target}
      >
        <View style={styles.button}>
          <ChevronDown color={colors.textSecondary} size={14} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('markets.periodPicker.title')}
      >
        <View>
          {CHANGE_PERIODS.map((option, index) => (
            <ListRow
              key={option}
              title={t(`markets.periods.${option}.name`)}
              isSelected={option === period}
              hasDivider={index < CHANGE_PERIODS.length - 1}
              onPress={() => selectAndClose(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.screen,
  },
  button: { padding: 3, borderRadius: radii.badge, backgroundColor: colors.surfaceRaised },
}));
