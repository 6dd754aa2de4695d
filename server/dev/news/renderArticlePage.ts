import escapeHtml from 'escape-html';
import type { Language } from '../../src/i18n/languages.js';
import type { SimulatedArticle } from './simulatedClusters.js';
import { DEMO_TEXTS } from './texts/demoTexts.js';

const STYLE = `
  body { margin: 0; background: #fbfaf7; color: #1d1d1f; font: 18px/1.6 Georgia, serif; }
  header { padding: 14px 20px; border-bottom: 1px solid #ddd9cf; font-weight: 700; letter-spacing: 0.04em; }
  article { max-width: 640px; margin: 0 auto; padding: 8px 20px 40px; }
  h1 { margin-bottom: 8px; font-size: 27px; line-height: 1.25; overflow-wrap: break-word; }
  time, aside { color: #5c5a54; font: 14px/1.5 system-ui, sans-serif; }
  aside { margin-top: 28px; padding: 12px 14px; border-radius: 8px; background: #efece3; }`;

export function renderArticlePage(article: SimulatedArticle, language: Language): string {
  const paragraphs = [article.summary, ...article.paragraphs].map((text) => `<p>${escapeHtml(text)}</p>`);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(article.title)}</title>
<style>${STYLE}</style>
<header>${escapeHtml(article.publisher)}</header>
<article>
<h1>${escapeHtml(article.title)}</h1>
<time>${article.publishedAt.toLocaleString(language, { dateStyle: 'long', timeStyle: 'short' })}</time>
${paragraphs.join('\n')}
<aside>${escapeHtml(DEMO_TEXTS[language].notice)}</aside>
</article>
</html>`;
}
