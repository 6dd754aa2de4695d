import type { Database } from './database.js';

/** Builds a prepared query once per connection pool instead of once per request. */
export function prepareOnce<Query>(buildQuery: (database: Database) => Query): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}
