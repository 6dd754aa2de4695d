import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Card } from '../common';
import { SwitchRow } from '../settings/SwitchRow';

type BreakingNewsCardProps = { isEnabled: boolean; onToggle: (isEnabled: boolean) => void };

export function BreakingNewsCard({ isEnabled, onToggle }: BreakingNewsCardProps) {
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <SwitchRow
        icon={Zap}
        title={t('alerts.news.title')}
        subtitle={t('alerts.news.limit')}
        value={isEnabled}
        onValueChange={onToggle}
        hasDivider={false}
      />
    </Card>
  );
}
