import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Scale from 'lucide-react-native/icons/scale';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, IconTile, Sheet } from '../common';

const RULES = [
  { key: 'group', icon: CalendarDays },
  { key: 'xp', icon: Zap },
  { key: 'movement', icon: ChevronsUp },
  { key: 'ties', icon: Scale },
] as const;

export function LeagueRulesSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('progress.rules.title')}>
      {RULES.map(({ key, icon }) => (
        <View key={key} accessible style={styles.rule}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText weight="semibold">{t(`progress.rules.${key}.title`)}</AppText>
            <AppText color="textSecondary">{t(`progress.rules.${key}.text`)}</AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
