import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules read CanvasKit as they are imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
await import('./startApp');
