import { useEffect } from 'react';
import type { WebViewProps } from '../../src/services/PlatformServices';
import { readSimulatedDevice } from './simulatedDevice';

/** Unlike a phone's web view, a frame stays blank for a site that forbids framing. */
export function WebView({ url, onProgress, onError }: WebViewProps) {
  const { isOnline } = readSimulatedDevice();

  useEffect(() => {
    if (!isOnline) onError();
  }, [isOnline, onError]);

  if (!isOnline) return null;
  return (
    <iframe title={url} src={url} sandbox="" onLoad={() => onProgress(1)} style={{ flex: 1, border: 0 }} />
  );
}
