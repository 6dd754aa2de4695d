import { useDeferredValue, type ComponentProps } from 'react';
import { RecyclingList } from '../common';
import { IsFlingingContext } from './CoinRowLogo';
import { useFlingDetection } from './useFlingDetection';

// A sort or a search renders the rows within twice this distance of the viewport too. The default is 250.
const DRAW_DISTANCE = 150;
// By default the first screen is rendered and measured two rows at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

const getItemKey = (coinId: string) => `coin:${coinId}`;

/** A list of coin ids, for the rows of `useCoinRowRenderer`. */
export function CoinRowList(listProps: ComponentProps<typeof RecyclingList<string>>) {
  const { isFlinging, handleScroll } = useFlingDetection();
  // After mounting, the rows outside the viewport follow in a low-priority render.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <IsFlingingContext value={isFlinging}>
      <RecyclingList
        keyExtractor={getItemKey}
        drawDistance={drawDistance}
        overrideProps={OVERRIDE_PROPS}
        onScroll={handleScroll}
        {...listProps}
      />
    </IsFlingingContext>
  );
}
