import type { Language } from '../../../i18n/languages.js';
import { getTranslator } from '../../../i18n/translator.js';
import { formatParameters } from '../formatParameters.js';
import {
  GOAL_LIMITS,
  GOAL_REQUIRED_COUNT,
  GOAL_TRADE_COUNT,
  type GoalProgress,
  type GoalRule,
} from './goalRules.js';

export const renderGoalTitle = (rule: GoalRule, language: Language) =>
  getTranslator(language)(`feedback.goal.${rule}`, formatParameters(GOAL_LIMITS, language));

export const renderGoalProgress = (progress: GoalProgress, language: Language) => ({
  ...progress,
  title: renderGoalTitle(progress.rule, language),
  tradeCount: GOAL_TRADE_COUNT,
  requiredCount: GOAL_REQUIRED_COUNT,
});
