import { ScreenContainer } from '../../components/common';
import { LAST_DAY } from '../../domain/replay/candles';
import { useAppSelector } from '../../store/hooks';
import { ReplayPlayView } from './ReplayPlayView';
import { ReplayResultView } from './ReplayResultView';
import { ReplayStartView } from './ReplayStartView';

export function ReplayScreen() {
  const replay = useAppSelector((state) => state.replay.active);

  function renderView() {
    if (!replay) return <ReplayStartView />;
    return replay.day < LAST_DAY ? <ReplayPlayView replay={replay} /> : <ReplayResultView replay={replay} />;
  }

  return <ScreenContainer testID="replay-screen">{renderView()}</ScreenContainer>;
}
