import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, TextInput } from 'react-native';
import { PaperwickApp } from '../../src/app/PaperwickApp';
import { getSharedStore } from '../../src/store/createStore';
import { browserServices } from '../services/browserServices';
import { createPreviewDriver } from './previewDriver';

// BottomSheetTextInput calls this method on blur, and react-native-web has it under its former name only.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
// Sheet moves the screen reader's focus with this method, which react-native-web lacks.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

window.preview = createPreviewDriver(await getSharedStore(browserServices));
createRoot(document.getElementById('root') ?? document.body).render(
  <PaperwickApp services={browserServices} />,
);
