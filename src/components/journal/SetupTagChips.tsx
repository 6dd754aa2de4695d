import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SetupTag } from '../../api/generated';
import { zSetupTag } from '../../api/generated/zod.gen';
import { spacing } from '../../theme';
import { Chip } from '../common';

type SetupTagChipsProps = { value: SetupTag | null; onChange: (setupTag: SetupTag | null) => void };

/** Pressing the selected tag clears it. */
export function SetupTagChips({ value, onChange }: SetupTagChipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {zSetupTag.options.map((setupTag) => (
        <Chip
          key={setupTag}
          label={t(`journal.setupTag.${setupTag}`)}
          isSelected={setupTag === value}
          onPress={() => onChange(setupTag === value ? null : setupTag)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
