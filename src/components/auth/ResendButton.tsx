import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../common';

const COOLDOWN_MS = 30_000;

type ResendButtonProps = {
  /** On the device's clock. The countdown follows the clock, since timers stop while the user is in a mail app. */
  sentAtMs: number;
  isLoading: boolean;
  onPress: () => void;
};

export function ResendButton({ sentAtMs, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const remainingMs = COOLDOWN_MS - Math.max(0, nowMs - sentAtMs);
  const isResendDelayed = remainingMs > 0;

  useEffect(() => {
    if (!isResendDelayed) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isResendDelayed]);

  const duration = formatDuration(Math.ceil(remainingMs / 1000) * 1000);
  return (
    <Button
      variant="secondary"
      label={isResendDelayed ? t('auth.linkSent.resendIn', { duration }) : t('auth.linkSent.resend')}
      disabled={isResendDelayed}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
