import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import licenses from './licenses.json';
import {
  AppText,
  ListRow,
  RecyclingList,
  ScreenContainer,
  Sheet,
  StackHeader,
  useBottomPadding,
} from '../../components/common';
import { spacing } from '../../theme';

export function LicensesScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  // The selection outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<{ item: (typeof licenses.packages)[number]; isOpen: boolean }>();

  return (
    <ScreenContainer>
      <StackHeader title={t('settings.licenses')} />
      <RecyclingList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.intro}>
            {t('settings.licensesIntro')}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasChevron
            onPress={() => setSelection({ item, isOpen: true })}
          />
        )}
      />
      {selection && (
        <Sheet
          isOpen={selection.isOpen}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          title={selection.item.name}
        >
          <AppText variant="bodySmall" color="textSecondary" selectable>
            {licenses.texts[selection.item.textIndex]?.join('\n\n') ||
              t('settings.licenseWithoutText', { license: selection.item.license })}
          </AppText>
        </Sheet>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ intro: { marginBottom: spacing.sm } });
