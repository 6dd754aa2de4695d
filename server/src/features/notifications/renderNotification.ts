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

/** Every significant digit is shown, so that a price never appears to be on the wrong side of its target. */
function formatUsdPrice(priceUsd: string, language: Language): string {
  return Number(priceUsd).toLocaleString(getLocale(language), {
    style: 'currency',
    currency: 'USD',
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
    maximumFractionDigits: 20,
  });
}

function renderPriceAlert(
  alert: PriceAlertParameters,
  crossedAt: Date,
  { language, timeZone }: Recipient,
): RenderedNotification {
  const t = getTranslator(language);
  const time = crossedAt.toLocaleString(getLocale(language), {
    timeZone,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  return {
    title: t(`notifications.priceAlert.${alert.direction}`, {
      symbol: alert.symbol,
      target: formatUsdPrice(alert.target, language),
    }),
    body: t('notifications.priceAlert.body', {
      name: alert.name,
      price: formatUsdPrice(alert.priceUsd, language),
      time,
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
