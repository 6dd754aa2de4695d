import type { LessonId } from '../../../api/generated';
import type { Lesson } from '../lesson';
import { candlesLesson } from './candles';
import { chasingLesson } from './chasing';
import { dispositionEffectLesson } from './dispositionEffect';
import { lossAsymmetryLesson } from './lossAsymmetry';
import { luckOrSkillLesson } from './luckOrSkill';
import { marketCapLesson } from './marketCap';
import { positionSizeLesson } from './positionSize';
import { revengeTradingLesson } from './revengeTrading';
import { rewardRiskLesson } from './rewardRisk';
import { scamsLesson } from './scams';
import { stopLossLesson } from './stopLoss';
import { volatilityLesson } from './volatility';

export const LESSONS: Record<LessonId, Lesson> = {
  market_cap: marketCapLesson,
  candles: candlesLesson,
  volatility: volatilityLesson,
  scams: scamsLesson,
  loss_asymmetry: lossAsymmetryLesson,
  stop_loss: stopLossLesson,
  position_size: positionSizeLesson,
  reward_risk: rewardRiskLesson,
  disposition_effect: dispositionEffectLesson,
  chasing: chasingLesson,
  revenge_trading: revengeTradingLesson,
  luck_or_skill: luckOrSkillLesson,
};
