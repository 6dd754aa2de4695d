import { getStateFromPath, type PathConfigMap } from '@react-navigation/native';
import type { RootRouteParams } from '../routes/routes';

const URL_PREFIX = 'paperwick://';

/** Path and query parameters become the route's params. Any app or web page can send them. */
const screens: PathConfigMap<RootRouteParams> = {
  CoinDetail: 'coins/:coinId',
  Article: 'articles/:newsItemId',
  Position: 'trades/:tradeId',
  Alerts: 'alerts',
  Tabs: 'tabs/:screen(Progress)',
  RedeemLink: 'sign-in',
};

/** Returns undefined for a URL that names no screen. */
export function resolveDeepLink(url: string): { name: string; params?: object } | undefined {
  if (!url.startsWith(URL_PREFIX)) return undefined;
  try {
    const route = getStateFromPath(url.slice(URL_PREFIX.length), { screens })?.routes[0];
    return route && { name: route.name, params: route.params };
  } catch {
    // Malformed percent-encoding.
    return undefined;
  }
}
