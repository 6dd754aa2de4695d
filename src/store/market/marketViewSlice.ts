import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { CHANGE_PERIODS, type ChangePeriod } from '../../domain/markets/changePeriods';
import { DEFAULT_SORTS, MARKET_TABS, type MarketTab } from '../../domain/markets/marketTabs';
import { SORT_COLUMNS, type CoinSort } from '../../domain/markets/sortCoins';

export const marketViewSchema = z.object({
  tab: z.enum(MARKET_TABS),
  sort: z.object({ column: z.enum(SORT_COLUMNS), isDescending: z.boolean() }),
  period: z.enum(CHANGE_PERIODS),
});

const initialState: z.infer<typeof marketViewSchema> = { tab: 'all', sort: DEFAULT_SORTS.all, period: '24h' };

export const marketViewSlice = createSlice({
  name: 'marketView',
  initialState,
  reducers: {
    marketTabSelected: (state, { payload: tab }: PayloadAction<MarketTab>) => ({
      ...state,
      tab,
      sort: DEFAULT_SORTS[tab],
    }),
    marketSortChanged: (state, { payload: sort }: PayloadAction<CoinSort>) => ({ ...state, sort }),
    changePeriodSelected: (state, { payload: period }: PayloadAction<ChangePeriod>) => ({ ...state, period }),
  },
});

export const { marketTabSelected, marketSortChanged, changePeriodSelected } = marketViewSlice.actions;
