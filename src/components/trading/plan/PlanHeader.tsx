import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderAction, IconTile, ListRow, Sheet, StackHeader } from '../../common';

const TOPICS = [
  { name: 'stop', icon: ShieldCheck, color: 'negative' },
  { name: 'target', icon: Target, color: 'positive' },
  { name: 'rewardToRisk', icon: Scale, color: 'accent' },
  { name: 'gaps', icon: Zap, color: 'accent' },
] as const;

/** A stack header with the explanation of exit plans. */
export function PlanHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const helpTitle = t('trading.plan.help.title');
  return (
    <>
      <StackHeader
        title={title}
        actions={
          <HeaderAction icon={Info} accessibilityLabel={helpTitle} onPress={() => setIsHelpOpen(true)} />
        }
      />
      <Sheet title={helpTitle} isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)}>
        <View>
          {TOPICS.map(({ name, icon, color }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} color={color} />}
              title={t(`trading.plan.${name}`)}
              subtitle={t(`trading.plan.help.${name}`)}
              hasDivider={false}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
