import { secondsInHour } from 'date-fns/constants';
import { categoryApi } from '../api/categoryApi';

/** Only the membership is read, and it changes daily. The figures come from the live quotes. */
export const useCategories = () =>
  categoryApi.useListCategoriesQuery(undefined, { refetchOnMountOrArgChange: secondsInHour });
