/** Cuts at a word boundary where there is one, and never inside a surrogate pair. With its ellipsis the result fits `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/ \S*$|\p{Cs}$/u, '');
  return `${prefix}…`;
}
