import type { CategoryList } from '../../api/generated';
import { zCategoryList } from '../../api/generated/zod.gen';
import { api } from './api';

export const categoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query<CategoryList, void>({
      query: () => ({ url: '/v1/categories' }),
      responseSchema: zCategoryList,
    }),
  }),
});
