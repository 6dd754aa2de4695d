import escapeHtml from 'escape-html';
import type { Language } from '../../i18n/languages.js';

const BRAND_NAME = 'Paperwick';
const COLORS = {
  background: '#07080A',
  surface: '#13151A',
  border: '#262A32',
  accent: '#E2B43F',
  textPrimary: '#F4F6F8',
  textSecondary: '#A1AAB3',
  textOnFill: '#0A0B0D',
};

interface BrandedAction {
  label: string;
  url: string;
}

interface BrandedContent {
  language: Language;
  title: string;
  body: string;
  action?: BrandedAction;
  footnote: string;
}

// Mail clients drop SVG and block remote images, so the candlestick mark is drawn with boxes.
const WICK = `<div style="width:4px;height:8px;margin:0 auto;background:${COLORS.accent}"></div>`;
const MARK = `${WICK}<div style="width:24px;height:28px;margin:0 auto;border-radius:4px 10px 4px 4px;background:${COLORS.accent}"></div>${WICK}`;

const renderAction = (action: BrandedAction) =>
  `<a href="${escapeHtml(action.url)}" style="display:block;margin-top:24px;padding:14px 16px;border-radius:10px;background:${COLORS.accent};color:${COLORS.textOnFill};font-size:16px;line-height:20px;font-weight:600;text-decoration:none">${escapeHtml(action.label)}</a>`;

/** The layout of the link's email and of its web page. Tables and inline styles are what mail clients render. */
export function renderBrandedHtml({ language, title, body, action, footnote }: BrandedContent): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
<table role="presentation" width="100%" style="background:${COLORS.background};font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<tr><td align="center" style="padding:48px 16px">
${MARK}
<p style="margin:12px 0 24px;font-size:20px;font-weight:700;color:${COLORS.textPrimary}">${BRAND_NAME}</p>
<table role="presentation" width="100%" style="max-width:440px;background:${COLORS.surface};border:1px solid ${COLORS.border};border-radius:12px">
<tr><td align="center" style="padding:32px 24px">
<h1 style="margin:0;font-size:22px;line-height:28px;color:${COLORS.textPrimary}">${escapeHtml(title)}</h1>
<p style="margin:12px 0 0;font-size:15px;line-height:22px;color:${COLORS.textSecondary}">${escapeHtml(body)}</p>
${action ? renderAction(action) : ''}
</td></tr>
</table>
<p style="max-width:400px;margin:20px 0 0;font-size:13px;line-height:19px;color:${COLORS.textSecondary}">${escapeHtml(footnote)}</p>
</td></tr>
</table>
</body>
</html>`;
}
