import type { ImportAnswers, ImportColumnField } from '../../api/generated';

export type ColumnFields = NonNullable<ImportAnswers['columnFields']>;
export type CoinDate = { coinId: string; date: string };

/** A null `coinId` skips the rows of `coinKey`. */
export function chooseCoin(answers: ImportAnswers, coinKey: string, coinId: string | null): ImportAnswers {
  const otherChoices = answers.coinChoices?.filter(({ symbol }) => symbol !== coinKey) ?? [];
  return { ...answers, coinChoices: [...otherChoices, { symbol: coinKey, coinId }] };
}

export function addPrice(answers: ImportAnswers, coinDate: CoinDate, priceUsd: string): ImportAnswers {
  return { ...answers, prices: [...(answers.prices ?? []), { ...coinDate, priceUsd }] };
}

export function toggleLine(answers: ImportAnswers, line: number): ImportAnswers {
  const { excludedLines = [] } = answers;
  return {
    ...answers,
    excludedLines: excludedLines.includes(line)
      ? excludedLines.filter((other) => other !== line)
      : [...excludedLines, line],
  };
}

/** A field belongs to one column, so the column that had it loses it. */
export function assignField(
  fields: ColumnFields,
  columnIndex: number,
  field: ImportColumnField | null,
): ColumnFields {
  return fields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field ? null : current;
  });
}

/** The first field that a file needs and `fields` lacks. */
export function findMissingField(fields: ColumnFields): ImportColumnField | undefined {
  const hasSides = fields.includes('sentQuantity') || fields.includes('receivedQuantity');
  const requiredFields: ImportColumnField[] = hasSides
    ? ['date', 'receivedQuantity', 'receivedAsset', 'sentQuantity', 'sentAsset']
    : ['date', fields.includes('pair') ? 'pair' : 'asset', 'quantity'];
  return requiredFields.find((field) => !fields.includes(field));
}

/** True when the file has amounts of money and no column that names their currency. */
export function needsCurrency(fields: ColumnFields): boolean {
  const hasMoney = fields.includes('price') || fields.includes('total');
  return hasMoney && !fields.includes('currency') && !fields.includes('pair');
}
