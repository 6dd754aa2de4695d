import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { TradeFeedback } from '../../api/generated';
import { AppText, Card, IconTile, ListRow } from '../common';

const TREND_TILES = {
  improved: { icon: TrendingUp, color: 'positive' },
  unchanged: { icon: Equal, color: 'textSecondary' },
  worse: { icon: TrendingDown, color: 'negative' },
  unknown: { icon: CircleHelp, color: 'textSecondary' },
  not_measurable: { icon: CircleHelp, color: 'textSecondary' },
} as const;

export function HabitChangesCard({ changes }: { changes: NonNullable<TradeFeedback['habitChanges']> }) {
  const { t } = useTranslation();
  if (changes.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">{t('feedback.changes.none')}</AppText>
      </Card>
    );
  }
  return (
    <Card variant="list">
      {changes.map(({ code, trend }, index) => (
        <ListRow
          key={code}
          leading={<IconTile {...TREND_TILES[trend]} size={32} />}
          title={t(`feedback.habit.${code}`)}
          subtitle={t(`feedback.trend.${trend}`)}
          hasDivider={index < changes.length - 1}
        />
      ))}
    </Card>
  );
}
