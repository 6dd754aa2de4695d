import { View } from 'react-native';
import type { DailyResults } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, getTint, radii } from '../../theme';
import { AppText, getChangeColor } from '../common';

type CalendarDayProps = { date: string; result: DailyResults['days'][number] | undefined };

/** The text does not scale, since seven cells share a row; the accessibility label has the exact amount. */
export function CalendarDay({ date, result }: CalendarDayProps) {
  const { formatDayMonth, formatSignedNumber } = useFormatters();
  const styles = useStyles();
  const pnlUsdt = Number(result?.netPnlUsdt ?? 0);
  const color = getChangeColor(pnlUsdt);

  function formatShortAmount() {
    const magnitude = Math.abs(pnlUsdt);
    if (magnitude < 999.5) return formatSignedNumber(pnlUsdt, magnitude < 1 ? 2 : 0);
    // The compact suffixes of some languages, such as `Tsd.`, are too wide for a cell.
    return `${formatSignedNumber(pnlUsdt / 1000, magnitude < 9950 ? 1 : 0)}k`;
  }

  return (
    <View
      accessible={result !== undefined}
      aria-hidden={result === undefined}
      aria-label={result && `${formatDayMonth(date)}, ${formatSignedNumber(result.netPnlUsdt)} USDT`}
      style={[styles.day, color === 'positive' && styles.gain, color === 'negative' && styles.loss]}
    >
      <AppText
        variant="labelSmall"
        color={result ? 'textSecondary' : 'textTertiary'}
        allowFontScaling={false}
      >
        {Number(date.slice(-2))}
      </AppText>
      {result && (
        <AppText variant="labelSmall" weight="semibold" color={color} allowFontScaling={false}>
          {formatShortAmount()}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    height: 44,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.segmentTrack,
  },
  gain: { backgroundColor: getTint(colors.positive) },
  loss: { backgroundColor: getTint(colors.negative) },
}));
