import { toUsdPrice } from './figures';
import type { Drawing, LabeledFigure } from './lesson';

/** Every figure that `drawing` shows, in reading order. */
export function listDrawingFigures(drawing: Drawing): LabeledFigure[] {
  switch (drawing.kind) {
    case 'bars':
      return drawing.bars;
    case 'lines':
      return [drawing.level, ...drawing.series];
    case 'grid':
      return [drawing.highlighted, drawing.remaining];
    case 'candle': {
      const { open, high, low, close } = drawing.candle;
      const isClosed = drawing.elapsedPrices.length === drawing.prices.length;
      const openFigure: LabeledFigure = { labelKey: 'label.open', figure: toUsdPrice(open) };
      const closeFigure: LabeledFigure = {
        labelKey: isClosed ? 'label.close' : 'label.latest',
        figure: toUsdPrice(close),
        color: close < open ? 'negative' : 'positive',
      };
      return [
        { labelKey: 'label.high', figure: toUsdPrice(high) },
        ...(close < open ? [openFigure, closeFigure] : [closeFigure, openFigure]),
        { labelKey: 'label.low', figure: toUsdPrice(low) },
      ];
    }
  }
}
