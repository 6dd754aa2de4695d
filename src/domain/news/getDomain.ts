const HOST_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#:]+)/i;

/** The host of an http(s) URL without "www.", or an empty string for any other URL. */
export function getDomain(url: string): string {
  return HOST_PATTERN.exec(url)?.[1]?.toLowerCase() ?? '';
}
