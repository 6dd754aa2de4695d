import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { isTransactionOperation } from '../../store/writeQueue/queuedWrite';
import { selectSyncError, selectWrites } from '../../store/writeQueue/selectors';
import { synchronizeWrites } from '../../store/writeQueue/synchronize';
import { Banner } from '../common';
import { RefusedWriteCard } from './RefusedWriteCard';

/** One area's writes that the server does not have: a count of the waiting ones, and each refused one. */
export function QueueBanners({ area }: { area: 'watchlist' | 'portfolio' }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isUnreachable = useAppSelector(selectSyncError) !== null;
  const writes = useAppSelector(selectWrites).filter(
    ({ operation }) => isTransactionOperation(operation) === (area === 'portfolio'),
  );
  const refusedWrites = writes.filter(({ refusal }) => refusal);
  const waitingCount = writes.length - refusedWrites.length;

  return (
    <>
      {isUnreachable && waitingCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('queue.waitingCount', { count: waitingCount })}
          action={
            isOnline
              ? { label: t('common.retry'), onPress: () => void dispatch(synchronizeWrites()) }
              : undefined
          }
          testID="waiting-writes-banner"
        />
      )}
      {refusedWrites.map((write) => (
        <RefusedWriteCard key={write.id} write={write} />
      ))}
    </>
  );
}
