import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The scheme, "www.", a trailing slash and the fragment. JavaScript and PostgreSQL read this pattern alike. */
const VARIABLE_PARTS = '^https?://(www[.])?|/+(?=[?#]|$)|#.*$';
const VARIABLE_PARTS_PATTERN = new RegExp(VARIABLE_PARTS, 'g');

/** Equal for the forms of one page's URL. */
export const getLinkKey = (url: string): string => url.replace(VARIABLE_PARTS_PATTERN, '');

/** `getLinkKey` in SQL. The pattern is a literal, which an expression index requires. */
export const createLinkKeyExpression = (url: SQLWrapper): SQL =>
  sql`regexp_replace(${url}, '${sql.raw(VARIABLE_PARTS)}', '', 'g')`;
