import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Activity from 'lucide-react-native/icons/activity';
import Coins from 'lucide-react-native/icons/coins';
import Dices from 'lucide-react-native/icons/dices';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Rocket from 'lucide-react-native/icons/rocket';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import type { LessonId } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../common';
import { useLessonText } from './useLessonText';

const LESSON_ICONS = {
  market_cap: Coins,
  candles: ChartCandlestick,
  volatility: Activity,
  scams: ShieldAlert,
  loss_asymmetry: ArrowDownUp,
  stop_loss: ShieldCheck,
  position_size: Calculator,
  reward_risk: Scale,
  disposition_effect: Hourglass,
  chasing: Rocket,
  revenge_trading: Flame,
  luck_or_skill: Dices,
};

const ICON_TILE_SIZE = 64;

type LessonNoteProps = { lessonId: LessonId; cardKey: 'concept' | 'takeaway' };

/** The one-sentence summary on a lesson's first or last card. */
export function LessonNote({ lessonId, cardKey }: LessonNoteProps) {
  const { t } = useLessonText();
  const isConcept = cardKey === 'concept';
  return (
    <Card variant="gold" style={styles.card}>
      <IconTile icon={isConcept ? LESSON_ICONS[lessonId] : Lightbulb} size={ICON_TILE_SIZE} />
      <View accessible style={styles.texts}>
        <AppText variant="bodySmall" weight="semibold" color="accent" align="center">
          {isConcept ? t('step.keyIdea') : t('step.remember')}
        </AppText>
        <AppText variant="heading" align="center">
          {t(`lesson.${lessonId}.${cardKey}.note`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxl },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
