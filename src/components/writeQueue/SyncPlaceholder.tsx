import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncError } from '../../store/writeQueue/selectors';
import { synchronizeUserData } from '../../store/writeQueue/synchronize';
import { QueryPlaceholder, ScreenScroll } from '../common';
import { QueueBanners } from './QueueBanners';

type SyncPlaceholderProps = { area: 'watchlist' | 'portfolio'; skeleton: ReactNode };

/** A screen's body until its data has been downloaded once: `skeleton`, or the error. */
export function SyncPlaceholder({ area, skeleton }: SyncPlaceholderProps) {
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectSyncError);

  return (
    <ScreenScroll>
      <QueueBanners area={area} />
      <QueryPlaceholder
        query={{ error, refetch: () => dispatch(synchronizeUserData()) }}
        skeleton={skeleton}
      />
    </ScreenScroll>
  );
}
