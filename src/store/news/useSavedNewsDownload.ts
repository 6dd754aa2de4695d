import { useGetSavedNewsQuery } from '../api/newsApi';

const selectNothing = () => ({});

/** Keeps the stored copy of the saved articles current, so that those saved on another device read offline. */
export function useSavedNewsDownload(): void {
  useGetSavedNewsQuery(undefined, { selectFromResult: selectNothing });
}
