import type { League } from '../api/generated';
import { zLeague } from '../api/generated/zod.gen';

/** Lowest first. */
export const LEAGUES = zLeague.options;

/** The league `offset` tiers above `league`; undefined past either end. */
export function getAdjacentLeague(league: League, offset: number): League | undefined {
  return LEAGUES[LEAGUES.indexOf(league) + offset];
}
