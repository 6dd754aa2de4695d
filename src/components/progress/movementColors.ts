import type { LeagueMovement } from '../../api/generated';
import type { ColorName } from '../../theme';

export const MOVEMENT_COLORS = { up: 'positive', none: 'textSecondary', down: 'negative' } satisfies Record<
  LeagueMovement,
  ColorName
>;
