import { useFeedbackOutcomeToast } from '../components/feedback/useFeedbackOutcomeToast';
import { useProfileSync } from '../store/accounts/useProfileSync';
import { useNotificationDelivery } from '../store/alerts/useNotificationDelivery';
import { usePermissionPrompt } from '../store/alerts/usePermissionPrompt';
import { useRedenominationRefresh } from '../store/market/useRedenominationRefresh';
import { useResultUpload } from '../store/learning/useResultUpload';
import { useSavedNewsDownload } from '../store/news/useSavedNewsDownload';
import { requestKinds } from '../store/pendingRequests/requestKinds';
import { useRequestSettlement } from '../store/pendingRequests/useRequestSettlement';
import { useDailyReminder } from '../store/progress/useDailyReminder';
import { useSynchronization } from '../store/writeQueue/useSynchronization';

/** Calls the hooks that run on every screen while a user is signed in. */
export function SignedInEffects() {
  useProfileSync();
  useNotificationDelivery();
  useDailyReminder();
  useResultUpload();
  usePermissionPrompt();
  useSynchronization();
  useRedenominationRefresh();
  useRequestSettlement(requestKinds);
  useFeedbackOutcomeToast();
  useSavedNewsDownload();
  return null;
}
