import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMonth, listCalendarWeeks, shiftMonth } from '../../domain/trading/calendarMonth';
import { useFormatters } from '../../i18n/useFormatters';
import { useGetDailyResultsQuery } from '../../store/api/statisticsApi';
import { useServerClock } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText, HeaderAction, QueryPlaceholder, SectionHeader, Skeleton } from '../common';
import { CalendarDay } from './CalendarDay';

const SKELETON_HEIGHT = 160;

function WeekRow({ dates, renderDate }: { dates: string[]; renderDate: (date: string) => ReactNode }) {
  return (
    <View style={styles.week}>
      {dates.map((date) => (
        <View key={date} style={styles.column}>
          {renderDate(date)}
        </View>
      ))}
    </View>
  );
}

export function DailyResultsCalendar() {
  const { t } = useTranslation();
  const { formatMonthYear, formatWeekdayInitial } = useFormatters();
  const nowMs = useServerClock()();
  const currentMonth = getMonth(nowMs);
  const [month, setMonth] = useState(currentMonth);
  const query = useGetDailyResultsQuery(month);
  const results = query.currentData;
  const weeks = listCalendarWeeks(month, nowMs);

  const renderWeekday = (date: string) => (
    <AppText variant="labelSmall" color="textTertiary" align="center" aria-hidden>
      {formatWeekdayInitial(date)}
    </AppText>
  );
  const renderDay = (date: string) =>
    date.startsWith(month) && (
      <CalendarDay date={date} result={results?.days.find((day) => day.date === date)} />
    );

  return (
    <>
      <SectionHeader
        title={t('statistics.calendar.title')}
        action={
          <View style={styles.monthSelector}>
            <HeaderAction
              icon={ChevronLeft}
              accessibilityLabel={t('statistics.calendar.previous')}
              disabled={!results?.hasEarlierTrades}
              onPress={() => setMonth(shiftMonth(month, -1))}
            />
            <AppText variant="bodySmall" weight="medium" color="accent" aria-live="polite">
              {formatMonthYear(`${month}-01`)}
            </AppText>
            <HeaderAction
              icon={ChevronRight}
              accessibilityLabel={t('statistics.calendar.next')}
              disabled={month >= currentMonth}
              onPress={() => setMonth(shiftMonth(month, 1))}
            />
          </View>
        }
      />
      {results ? (
        <View style={styles.weeks} testID="daily-results">
          <WeekRow dates={weeks[0] ?? []} renderDate={renderWeekday} />
          {weeks.map((dates) => (
            <WeekRow key={dates[0]} dates={dates} renderDate={renderDay} />
          ))}
        </View>
      ) : (
        <QueryPlaceholder query={query} skeleton={<Skeleton height={SKELETON_HEIGHT} />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  monthSelector: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  weeks: { gap: spacing.xs },
  week: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
});
