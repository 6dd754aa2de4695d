import { useAppSelector } from '../hooks';
import { selectCurrencyConverter } from './selectors';

/** Converts USD values to the display currency. The object is the same until the currency, a rate or the day changes. */
export const useCurrencyConverter = () => useAppSelector(selectCurrencyConverter);
