import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../theme';
import { InputBlocker } from './InputBlocker';
import { PullToRefresh } from './PullToRefresh';
import { useBottomPadding } from './useBottomPadding';

// Room under the focused field for its message and a submit button or sticky footer.
const DEFAULT_KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxxl;

type ScreenScrollProps = ScrollViewProps & {
  onRefresh?: () => unknown;
  /** The space kept between the focused field and the keyboard. */
  keyboardOffset?: number;
  /** Widens the gaps, so that a field's hint sits nearer its own field than the next one. */
  isForm?: boolean;
  /** Blocks changes to the fields. */
  isSubmitting?: boolean;
};

/** A screen's or form's scrolling body, with the screen margin and a gap between children. */
export function ScreenScroll({
  onRefresh,
  keyboardOffset = DEFAULT_KEYBOARD_OFFSET,
  isForm = false,
  isSubmitting = false,
  children,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        isForm && styles.form,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollProps}
    >
      {children}
      {isSubmitting && <InputBlocker />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  form: { gap: spacing.lg, paddingTop: spacing.sm },
});
