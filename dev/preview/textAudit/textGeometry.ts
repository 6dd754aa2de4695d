const TOLERANCE_PX = 1.5;

function getTextRects(node: Text, start = 0, end = node.length): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  return [...range.getClientRects()].filter((rect) => rect.width > 0);
}

/** True when an ellipsis, a line limit or an ancestor's edge hides part of the text. Scrolling hides nothing. */
export function isClipped(node: Text): boolean {
  const rects = getTextRects(node);
  let checksY = true;
  for (let element = node.parentElement; element; element = element.parentElement) {
    const { overflowX, overflowY } = getComputedStyle(element);
    if (overflowX === 'auto' || overflowX === 'scroll') return false;
    if (overflowY === 'auto' || overflowY === 'scroll') checksY = false;
    if (overflowX === 'visible') continue;
    const box = element.getBoundingClientRect();
    const exceedsX = (rect: DOMRect) =>
      rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX;
    const exceedsY = (rect: DOMRect) => rect.top + rect.height / 2 > box.bottom;
    // Text that lies wholly outside is hidden on purpose, such as a closed swipe action.
    if (rects.every((rect) => rect.left >= box.right || rect.right <= box.left || rect.top >= box.bottom))
      return false;
    if (rects.some((rect) => exceedsX(rect) || (checksY && exceedsY(rect)))) return true;
  }
  return false;
}

const countLines = (rects: DOMRect[]) => new Set(rects.map((rect) => rect.top)).size;

/** True when a word is wider than its line, so that it wraps between two letters. */
export function hasBrokenWord(node: Text): boolean {
  if (countLines(getTextRects(node)) < 2) return false;
  return [...node.data.matchAll(/\p{L}{2,}/gu)].some(
    (word) => countLines(getTextRects(node, word.index, word.index + word[0].length)) > 1,
  );
}

function hasBackground(element: Element): boolean {
  return getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
}

/** False when either text is scrolled out of view at the point, or a surface such as a sheet separates them. */
function areBothPainted(first: Text, second: Text, x: number, y: number): boolean {
  const stack = document.elementsFromPoint(x, y);
  const indexes = [first, second].map((node) => stack.findIndex((element) => element === node.parentElement));
  if (indexes.includes(-1)) return false;
  return !stack.slice(Math.min(...indexes), Math.max(...indexes)).some(hasBackground);
}

export function findOverlappingPairs(nodes: Text[]): [Text, Text][] {
  const lines = nodes.flatMap((node) => getTextRects(node).map((rect) => ({ node, rect })));
  return lines.flatMap((first, index) =>
    lines.slice(index + 1).flatMap((second): [Text, Text][] => {
      const left = Math.max(first.rect.left, second.rect.left);
      const top = Math.max(first.rect.top, second.rect.top);
      const width = Math.min(first.rect.right, second.rect.right) - left;
      const height = Math.min(first.rect.bottom, second.rect.bottom) - top;
      // A glyph box is taller than its visible pixels, so adjacent lines share a few pixels.
      if (width <= TOLERANCE_PX || height <= 4 || first.node.parentElement === second.node.parentElement)
        return [];
      return areBothPainted(first.node, second.node, left + width / 2, top + height / 2)
        ? [[first.node, second.node]]
        : [];
    }),
  );
}
