/** The value of one cell under each notation in which it is well-formed. */
export type Readings<Notation extends string> = { notation: Notation; value: string }[];

export type CellResult = { status: 'read'; value: string } | { status: 'invalid' | 'ambiguous' };

interface NotationQuestion<Notation extends string> {
  line: number;
  text: string;
  options: Readings<Notation>;
}

const hasOneValue = (readings: Readings<string>) =>
  readings.every(({ value }) => value === readings[0]?.value);

/**
 * Reads cells that can have several notations, such as 01/02/2024 or 1.234. The file's other cells rule notations
 * out; what remains ambiguous is decided by `answer`, and the first such cell becomes the question to the user.
 * `defaultNotation` applies without a question when there is no answer and every cell allows it.
 */
export function createNotationReader<Notation extends string>(
  cells: { line: number; text: string }[],
  getReadings: (text: string) => Readings<Notation>,
  answer: Notation | undefined,
  defaultNotation?: Notation,
): { readCell: (text: string) => CellResult; question: NotationQuestion<Notation> | null } {
  const readingsByText = new Map<string, Readings<Notation>>();
  let commonNotations: Notation[] | undefined;
  for (const { text } of cells) {
    if (readingsByText.has(text)) continue;
    const readings = getReadings(text);
    readingsByText.set(text, readings);
    if (readings.length === 0) continue;
    commonNotations = readings
      .map(({ notation }) => notation)
      .filter((notation) => commonNotations?.includes(notation) ?? true);
  }

  if (!answer && defaultNotation && commonNotations?.includes(defaultNotation))
    commonNotations = [defaultNotation];

  // A file that mixes notations has no common one, and then rules nothing out.
  const getPossibleReadings = (text: string) =>
    (readingsByText.get(text) ?? []).filter(
      ({ notation }) => !commonNotations?.length || commonNotations.includes(notation),
    );

  function readCell(text: string): CellResult {
    const readings = getPossibleReadings(text);
    const reading = hasOneValue(readings)
      ? readings[0]
      : readings.find(({ notation }) => notation === answer);
    if (reading) return { status: 'read', value: reading.value };
    return { status: readings.length > 0 && !answer ? 'ambiguous' : 'invalid' };
  }

  const ambiguousCell = cells.find(({ text }) => !hasOneValue(getPossibleReadings(text)));
  return {
    readCell,
    question: ambiguousCell ? { ...ambiguousCell, options: getPossibleReadings(ambiguousCell.text) } : null,
  };
}
