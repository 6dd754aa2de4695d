import { LRUCache } from 'lru-cache';
import type { PushTarget } from '../../gateways/pushGateway.js';
import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import type { NotificationRow, PriceAlertParameters } from './tables.js';

interface Recipient {
  language: Language;
  timeZone: string;
}

interface RenderedNotification {
  title: string;
  body: string;
  target: PushTarget;
}

// Plain "en" would give the month before the day and a 12-hour clock.
const getLocale = (language: Language) => (language === 'en' ? 'en-GB' : language);

function createFormatters({ language, timeZone }: Recipient) {
  return {
    // Every significant digit is shown, so that a price never appears to be on the wrong side of its target.
    price: new Intl.NumberFormat(getLocale(language), {
      style: 'currency',
      currency: 'USD',
      currencyDisplay: 'narrowSymbol',
      maximumFractionDigits: 20,
    }),
    time: new Intl.DateTimeFormat(getLocale(language), {
      timeZone,
      day: 'numeric',
      month: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
  };
}

// Constructing the formatters costs far more than rendering with them.
const formattersByLocale = new LRUCache<string, ReturnType<typeof createFormatters>, Recipient>({
  max: 500,
  memoMethod: (_key, _staleValue, { context }) => createFormatters(context),
});

function renderPriceAlert(
  alert: PriceAlertParameters,
  crossedAt: Date,
  recipient: Recipient,
): RenderedNotification {
  const t = getTranslator(recipient.language);
  const { price, time } = formattersByLocale.memo(`${recipient.language} ${recipient.timeZone}`, {
    context: recipient,
  });
  return {
    title: t(`notifications.priceAlert.${alert.direction}`, {
      symbol: alert.symbol,
      target: price.format(Number(alert.target)),
    }),
    body: t('notifications.priceAlert.body', {
      name: alert.name,
      price: price.format(Number(alert.priceUsd)),
      time: time.format(crossedAt),
    }),
    target: { type: 'coin', coinId: alert.coinId },
  };
}

export function renderNotification(
  { content, createdAt }: Pick<NotificationRow, 'content' | 'createdAt'>,
  recipient: Recipient,
): RenderedNotification {
  if (content.code === 'price_alert') return renderPriceAlert(content.parameters, createdAt, recipient);
  const { newsItemId, title, source } = content.parameters;
  return {
    title: getTranslator(recipient.language)('notifications.breakingNews', { source }),
    body: title,
    target: { type: 'article', newsItemId },
  };
}
