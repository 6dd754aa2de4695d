import { positionReferenceLines } from './referenceLines';

const positionValues = (values) =>
  positionReferenceLines(
    values.map((value) => ({ value, label: '', color: '' })),
    (value) => 200 - value,
    [0, 200],
  );

describe('positionReferenceLines', () => {
  it('centers a label on its line', () => {
    expect(positionValues([100])).toMatchObject([{ y: 100, labelTop: 90, location: 'inside' }]);
  });

  it('moves the labels of close lines apart', () => {
    expect(positionValues([100, 101]).map((line) => line.labelTop)).toEqual([89, 109]);
  });

  it('keeps the label of a line outside the plot at that edge', () => {
    expect(positionValues([900, -900])).toMatchObject([
      { labelTop: 0, location: 'above' },
      { labelTop: 180, location: 'below' },
    ]);
  });

  it('keeps the four lines nearest to the middle', () => {
    expect(positionValues([900, 110, 100, 90, 80]).map((line) => line.value)).toEqual([110, 100, 90, 80]);
  });
});
