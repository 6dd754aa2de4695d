import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Finding, LessonId } from '../../api/generated';
import { Button } from '../common';

const LESSON_IDS_BY_FINDING: Record<Finding['code'], LessonId> = {
  benchmark_return: 'luck_or_skill',
  disposition_effect: 'disposition_effect',
  early_exit: 'reward_risk',
  excessive_risk: 'position_size',
  exit_efficiency: 'reward_risk',
  frequent_losses: 'reward_risk',
  holding_time: 'volatility',
  large_loss: 'loss_asymmetry',
  low_profit_capture: 'reward_risk',
  missing_stop: 'stop_loss',
  momentum_entry: 'chasing',
  negative_expectancy: 'reward_risk',
  overtrading: 'luck_or_skill',
  position_concentration: 'position_size',
  position_size: 'position_size',
  post_loss_size_increase: 'revenge_trading',
  small_cap_exposure: 'market_cap',
  stop_lowered: 'stop_loss',
};

type LessonButtonProps = { findingCode: Finding['code']; style?: StyleProp<ViewStyle> };

/** Opens the lesson that explains a recommendation. */
export function LessonButton({ findingCode, style }: LessonButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('feedback.lesson')}
      icon={BookOpen}
      variant="secondary"
      onPress={() => navigation.navigate('Lesson', { lessonId: LESSON_IDS_BY_FINDING[findingCode] })}
      style={style}
    />
  );
}
