import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runInUserTransaction } from '../accounts/userTransaction.js';
import { getNewsPreferences, updateNewsPreferences } from './preferences.js';
import { listSavedNews, saveNewsItem, unsaveNewsItem } from './savedNews.js';
import {
  newsItemSchema,
  newsPageSchema,
  newsPreferencesSchema,
  newsQuerySchema,
  savedNewsSchema,
} from './schemas.js';
import { getNewsItem, listNews, recordArticleOpened } from './service.js';

export const newsRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/news',
    operationId: 'listNews',
    summary: 'A page of stories, newest first',
    access: 'public',
    query: newsQuerySchema,
    response: newsPageSchema,
    handle: ({ query }, dependencies) => listNews(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/news/preferences',
    operationId: 'getNewsPreferences',
    summary: "The user's news languages and breaking-news switch",
    access: 'user',
    response: newsPreferencesSchema,
    handle: ({ user }, { database }) => getNewsPreferences(database, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/news/preferences',
    operationId: 'updateNewsPreferences',
    summary: 'Changes the given news preferences',
    access: 'user',
    body: newsPreferencesSchema.partial(),
    response: newsPreferencesSchema,
    handle: ({ user, body }, dependencies) =>
      runInUserTransaction(dependencies, user.id, (transaction) =>
        updateNewsPreferences(transaction, user.id, body),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/news/{id}',
    operationId: 'getNewsItem',
    summary: "One article with the other publishers' articles on its story",
    access: 'public',
    params: idParamsSchema,
    response: newsItemSchema,
    handle: ({ params }, dependencies) => getNewsItem(dependencies, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/news/{id}/reads',
    operationId: 'recordArticleOpened',
    summary: "Counts an opened article toward the user's tasks, once per article",
    access: 'user',
    params: idParamsSchema,
    handle: ({ user, params }, dependencies) => recordArticleOpened(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/v1/saved-news',
    operationId: 'listSavedNews',
    summary: "The user's saved articles, most recently saved first",
    access: 'user',
    response: savedNewsSchema,
    handle: async ({ user }, dependencies) => ({ items: await listSavedNews(dependencies, user.id) }),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/saved-news/{id}',
    operationId: 'saveNewsItem',
    summary: 'Saves an article',
    access: 'user',
    params: idParamsSchema,
    handle: ({ user, params }, dependencies) => saveNewsItem(dependencies, user.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/saved-news/{id}',
    operationId: 'unsaveNewsItem',
    summary: 'Removes a saved article',
    access: 'user',
    params: idParamsSchema,
    handle: ({ user, params }, dependencies) => unsaveNewsItem(dependencies, user.id, params.id),
  }),
];
