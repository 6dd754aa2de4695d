import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncError } from '../../store/writeQueue/selectors';
import { synchronizeUserData } from '../../store/writeQueue/synchronize';
import { QueryPlaceholder, ScreenScroll, Skeleton, SkeletonRows } from '../common';
import { QueueBanners } from './QueueBanners';

type SyncPlaceholderProps = { area: 'watchlist' | 'portfolio'; cardHeights: number[] };

/** A screen's body until its data has been downloaded once: a skeleton of cards and rows, or the error. */
export function SyncPlaceholder({ area, cardHeights }: SyncPlaceholderProps) {
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectSyncError);

  return (
    <ScreenScroll>
      <QueueBanners area={area} />
      <QueryPlaceholder
        query={{ error, refetch: () => dispatch(synchronizeUserData()) }}
        skeleton={
          <>
            {cardHeights.map((height) => (
              <Skeleton key={height} height={height} />
            ))}
            <SkeletonRows shape={area === 'portfolio' ? 'values' : 'quote'} />
          </>
        }
      />
    </ScreenScroll>
  );
}
