import { PortalHost } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';

export const DIALOG_HOST_NAME = 'dialogs';

/** Draws dialogs above screens and sheets. It must be a direct child of the bottom sheets' provider. */
export function DialogHost() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]} pointerEvents="box-none">
      <PortalHost name={DIALOG_HOST_NAME} />
    </View>
  );
}

// The provider renders the sheets as later siblings of its children.
const styles = StyleSheet.create({ host: { zIndex: 1 } });
