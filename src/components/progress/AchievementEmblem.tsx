import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Compass from 'lucide-react-native/icons/compass';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Rewind from 'lucide-react-native/icons/rewind';
import Rocket from 'lucide-react-native/icons/rocket';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { AchievementCode } from '../../api/generated';
import type { EmblemColorName } from '../../theme/emblemColors';
import { HexEmblem } from './HexEmblem';

const ACHIEVEMENT_DESIGNS: Record<AchievementCode, [LucideIcon, EmblemColorName]> = {
  first_trade: [Rocket, 'gold'],
  first_win: [TrendingUp, 'gold'],
  ten_wins: [Target, 'discipline'],
  win_streak_5: [Zap, 'gold'],
  first_profitable_month: [CalendarCheck, 'gold'],
  profitable_months_3: [Trophy, 'gold'],
  small_positions_5: [Scale, 'discipline'],
  small_positions_25: [ShieldCheck, 'discipline'],
  small_losses_3: [Scissors, 'discipline'],
  long_hold_win: [Hourglass, 'discipline'],
  first_plan: [Route, 'discipline'],
  planned_trades_10: [Compass, 'discipline'],
  first_lesson: [BookOpenCheck, 'platinum'],
  lessons_12: [School, 'platinum'],
  first_replay: [Rewind, 'diamond'],
  replays_10: [Landmark, 'diamond'],
  first_improved_habit: [Lightbulb, 'master'],
  improved_habits_3: [Sprout, 'master'],
  first_review: [Sparkles, 'master'],
  reviews_10: [NotebookPen, 'master'],
  first_article: [Newspaper, 'diamond'],
  articles_25: [BookOpen, 'diamond'],
  articles_100: [Library, 'diamond'],
  first_alert: [BellRing, 'platinum'],
  first_transaction: [ChartPie, 'platinum'],
  streak_3: [Flame, 'streak'],
  streak_7: [Flame, 'streak'],
  streak_30: [Flame, 'grandmaster'],
  all_daily_tasks: [Sun, 'streak'],
  tasks_50: [ListChecks, 'streak'],
  level_5: [GraduationCap, 'silver'],
  league_bronze: [ChevronUp, 'bronze'],
  league_gold: [Star, 'gold'],
  league_diamond: [Gem, 'diamond'],
};

type AchievementEmblemProps = { code: AchievementCode; size: number; isLocked?: boolean };

export function AchievementEmblem({ code, size, isLocked = false }: AchievementEmblemProps) {
  const [icon, color] = ACHIEVEMENT_DESIGNS[code];
  return <HexEmblem icon={icon} color={isLocked ? 'locked' : color} size={size} />;
}
