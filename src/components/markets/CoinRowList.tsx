import type { ComponentProps } from 'react';
import { RecyclingList, useIsFirstFrame } from '../common';
import { AreFiguresDeferredContext, AreGraphicsDeferredContext } from './rowDeferral';
import { useFlingDetection } from './useFlingDetection';

// A sort or a search renders the rows within twice this distance of the viewport too. The default is 250.
const DRAW_DISTANCE = 150;
// By default the first screen is rendered and measured two rows at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

const getItemKey = (coinId: string) => `coin:${coinId}`;

/** A list of coin ids, for the rows of `useCoinRowRenderer`. */
export function CoinRowList(listProps: ComponentProps<typeof RecyclingList<string>>) {
  const { isFlinging, isFlingingFast, handleScroll } = useFlingDetection();
  // The first frame has the visible rows' text. Their graphics and the other rows follow in a low-priority render.
  const isFirstFrame = useIsFirstFrame();
  return (
    <AreGraphicsDeferredContext value={isFirstFrame || isFlinging}>
      <AreFiguresDeferredContext value={isFlingingFast}>
        <RecyclingList
          keyExtractor={getItemKey}
          drawDistance={isFirstFrame ? 0 : DRAW_DISTANCE}
          overrideProps={OVERRIDE_PROPS}
          onScroll={handleScroll}
          {...listProps}
        />
      </AreFiguresDeferredContext>
    </AreGraphicsDeferredContext>
  );
}
