import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { zNewsItem } from '../../api/generated/zod.gen';
import type { RouteTarget } from '../../routes/routes';

const storedRouteSchema = z.object({ name: z.string(), params: z.looseObject({}).optional() });

// Only the release that stored a route restores it, so its name and params are not checked against the route types.
const routeTargetSchema = z.custom<RouteTarget>((value) => storedRouteSchema.safeParse(value).success);

const accountActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('openRoute'), route: routeTargetSchema }),
  z.object({ type: z.literal('finishFirstTradeGuide'), route: routeTargetSchema }),
  z.object({ type: z.literal('watchCoin'), coinId: z.string() }),
  z.object({ type: z.literal('saveArticle'), item: zNewsItem }),
]);

/** An action that needs an account. It is data, so that it can be stored. */
export type AccountAction = z.infer<typeof accountActionSchema>;

export const interruptedActionSchema = z
  .object({
    action: accountActionSchema.optional(),
    /** The screen that opened Sign in. Its `key` changes with a restart. */
    origin: storedRouteSchema.extend({ key: z.string(), isTab: z.boolean() }).optional(),
    expiresAtMs: z.number(),
  })
  .nullable();

export type InterruptedAction = NonNullable<z.infer<typeof interruptedActionSchema>>;

/** What a guest was doing when the app asked them to sign in. */
export const interruptedActionSlice = createSlice({
  name: 'interruptedAction',
  initialState: null as InterruptedAction | null,
  reducers: {
    actionInterrupted: (_state, { payload }: PayloadAction<InterruptedAction>) => payload,
    interruptedActionCleared: () => null,
  },
});

export const { actionInterrupted, interruptedActionCleared } = interruptedActionSlice.actions;
