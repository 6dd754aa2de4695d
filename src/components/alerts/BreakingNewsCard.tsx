import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow, Switch } from '../common';

type BreakingNewsCardProps = { isEnabled: boolean; onToggle: (isEnabled: boolean) => void };

export function BreakingNewsCard({ isEnabled, onToggle }: BreakingNewsCardProps) {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon={Zap} />}
        title={t('alerts.news.title')}
        subtitle={t('alerts.news.limit')}
        hasDivider={false}
        trailing={
          <Switch value={isEnabled} onValueChange={onToggle} accessibilityLabel={t('alerts.news.title')} />
        }
      />
    </Card>
  );
}
