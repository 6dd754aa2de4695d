import type Big from 'big.js';
import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '../../i18n/numberFormatters';
import { spacing } from '../../theme';
import { AppText, SignedText } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

type GainCaptionProps = { gain: Big | null; gainPct: number | null; label: string };

/** The line under a headline value: a gain or loss, and what it covers. */
export function GainCaption({ gain, gainPct, label }: GainCaptionProps) {
  const { formatGain } = usePrivateFormatters();
  return (
    <View accessible style={styles.caption}>
      <SignedText value={gain} weight="medium" testID="headline-gain">
        {gain ? formatGain(gain, gainPct) : MISSING_VALUE}
      </SignedText>
      <AppText color="textSecondary" testID="headline-period">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: 2 },
});
