import {
  fitReferenceLines,
  groupReferenceLines,
  positionEdgeLabels,
  positionReferenceLines,
  reserveLabelRows,
} from './referenceLines';

const createLines = (values) => values.map((value) => ({ value, label: '', color: '' }));

const groupValues = (values) => groupReferenceLines(createLines(values), [0, 200]);

const positionValues = (values, markPositions = []) =>
  positionReferenceLines(createLines(values), {
    scaleY: (value) => 200 - value,
    yBounds: [0, 200],
    width: 300,
    marks: markPositions.map(([x, y]) => ({ x, top: y, bottom: y })),
  });

describe('fitReferenceLines', () => {
  const createDraggableLine = (value) => ({ value, label: '', color: '', onDrag: jest.fn() });

  it('widens the domain to the outermost lines', () => {
    expect(fitReferenceLines([100, 120], createLines([90, 150]))).toEqual([90, 150]);
  });

  it('adds a margin of 15% around a draggable line', () => {
    expect(fitReferenceLines([100, 120], [createDraggableLine(200)])).toEqual([85, 215]);
  });

  it('keeps the margin above zero', () => {
    expect(fitReferenceLines([100, 102], [createDraggableLine(2)])).toEqual([1, 117]);
  });
});

describe('groupReferenceLines', () => {
  it('keeps the nearest line beyond each edge', () => {
    expect(groupValues([900, 300, -900, -50])).toMatchObject({
      inside: [],
      above: { value: 300 },
      below: { value: -50 },
    });
  });

  it('keeps the four inside lines nearest to the middle', () => {
    expect(groupValues([190, 100, 105, 90, 80]).inside.map((line) => line.value)).toEqual([100, 105, 90, 80]);
  });
});

describe('reserveLabelRows', () => {
  it('reserves a row only at an edge with a line beyond it', () => {
    expect(reserveLabelRows(groupValues([100, 900]), [0, 200])).toEqual([20, 200]);
  });
});

describe('positionReferenceLines', () => {
  it('centers a label on its line', () => {
    expect(positionValues([100])).toMatchObject([{ y: 100, labelTop: 90 }]);
  });

  it('moves the labels of close lines apart', () => {
    expect(positionValues([100, 101]).map((line) => line.labelTop)).toEqual([89, 109]);
  });

  it('puts a label on the side where it covers less of the price', () => {
    expect(
      positionValues(
        [100],
        [
          [10, 100],
          [300, 180],
        ],
      ),
    ).toMatchObject([{ labelSide: 'right' }]);
  });

  it('never covers the live price', () => {
    expect(
      positionValues(
        [100],
        [
          [10, 100],
          [20, 100],
          [300, 100],
        ],
      ),
    ).toMatchObject([{ labelSide: 'left' }]);
  });
});

describe('positionEdgeLabels', () => {
  it('shows the nearest line beyond each edge at that edge, and hides the others', () => {
    expect(positionEdgeLabels([-300, -40, 100, 260, 900], [10, 190], 200)).toEqual([
      { top: 0, side: 'above', isVisible: false },
      { top: 0, side: 'above', isVisible: true },
      { top: 90, side: 'inside', isVisible: true },
      { top: 180, side: 'below', isVisible: true },
      { top: 0, side: 'below', isVisible: false },
    ]);
  });
});
