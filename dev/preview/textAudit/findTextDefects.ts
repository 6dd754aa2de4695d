import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Language } from '../../../src/i18n/languages';
import { createCatalogMatcher } from './catalogMatcher';
import { findOverlappingPairs, hasBrokenWord, isClipped } from './textGeometry';

const getCatalogMatcher = weakMapMemoize(createCatalogMatcher);

function listVisibleTextNodes(): Text[] {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    const isVisible = node.parentElement?.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    if (isVisible && node.data.trim()) nodes.push(node);
  }
  return nodes;
}

function listAttributeTexts(): string[] {
  return ['aria-label', 'placeholder'].flatMap((name) =>
    [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name) ?? ''),
  );
}

/** Describes each raw translation key on the page, and each interface text that is clipped or overlaps another text. */
export function findTextDefects(language: Language): string[] {
  const { isInterfaceText, hasRawKey } = getCatalogMatcher(language);
  const nodes = listVisibleTextNodes();
  const interfaceNodes = nodes.filter((node) => isInterfaceText(node.data));
  const texts = [...nodes.map((node) => node.data), ...listAttributeTexts()];

  const defects = [
    ...texts.filter(hasRawKey).map((text) => `raw key in "${text}"`),
    ...interfaceNodes.filter(isClipped).map((node) => `"${node.data}" is clipped`),
    ...interfaceNodes.filter(hasBrokenWord).map((node) => `"${node.data}" wraps inside a word`),
    ...findOverlappingPairs(nodes)
      .filter((pair) => pair.some((node) => interfaceNodes.includes(node)))
      .map(([first, second]) => `"${first.data}" overlaps "${second.data}"`),
  ];
  return [...new Set(defects)];
}
