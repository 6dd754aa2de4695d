import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CategoryId } from '../../api/generated';
import { spacing } from '../../theme';
import { Chip } from '../common';
import { CATEGORY_STYLES } from './categoryStyles';

/** Each chip opens its category. */
export function CategoryChips({ categoryIds }: { categoryIds: readonly CategoryId[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.chips}>
      {categoryIds.map((categoryId) => (
        <Chip
          key={categoryId}
          icon={CATEGORY_STYLES[categoryId].icon}
          label={t(`markets.categories.${categoryId}.name`)}
          onPress={() => navigation.dispatch(StackActions.push('Category', { categoryId }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
