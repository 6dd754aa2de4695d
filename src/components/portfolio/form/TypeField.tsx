import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TransactionType } from '../../../domain/portfolio/transactions';
import { spacing } from '../../../theme';
import { AppText, Card, Chip, ListRow, SegmentedControl, Switch } from '../../common';
import type { TransactionFormValues } from './transactionFormSchema';
import { CHANGE_OPTIONS } from './useTransactionForm';

const OTHER_TYPES = ['reward', 'deposit', 'withdrawal'] as const;

/** Buy or Sell. Rewards and transfers appear once the user chooses Other. */
export function TypeField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const [type, isExternal] = useWatch({ control, name: ['type', 'isExternal'] });
  const otherType = OTHER_TYPES.find((candidate) => candidate === type);
  const changeType = (nextType: TransactionType) => setValue('type', nextType, CHANGE_OPTIONS);

  return (
    <View style={styles.field}>
      <SegmentedControl
        options={[
          { value: 'buy', label: t('portfolio.type.buy'), color: 'positive' },
          { value: 'sell', label: t('portfolio.type.sell'), color: 'negative' },
          { value: otherType ?? 'reward', label: t('portfolio.form.otherType') },
        ]}
        value={type}
        onChange={changeType}
      />
      {otherType && (
        <View>
          <View style={styles.chips}>
            {OTHER_TYPES.map((option) => (
              <Chip
                key={option}
                label={t(`portfolio.type.${option}`)}
                isSelected={option === type}
                onPress={() => changeType(option)}
              />
            ))}
          </View>
          <AppText variant="bodySmall" color="textTertiary">
            {t(
              `portfolio.form.typeHints.${otherType === 'withdrawal' && isExternal ? 'external' : otherType}`,
            )}
          </AppText>
        </View>
      )}
      {type === 'withdrawal' && (
        <Card variant="list">
          <ListRow
            title={t('portfolio.form.external')}
            hasDivider={false}
            trailing={
              <Switch
                value={isExternal}
                onValueChange={(value) => setValue('isExternal', value, CHANGE_OPTIONS)}
                accessibilityLabel={t('portfolio.form.external')}
              />
            }
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
