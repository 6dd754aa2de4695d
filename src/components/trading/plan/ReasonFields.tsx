import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { zSetupTag, zTradeNote } from '../../../api/generated/zod.gen';
import type { TradePlan } from '../../../domain/trading/tradePlan';
import { AppText, Chip, TextField } from '../../common';

export type TradeReason = Pick<TradePlan, 'setupTag' | 'entryNote'>;

type ReasonFieldsProps = { reason: TradeReason; onChange: (reason: TradeReason) => void };

export function ReasonFields({ reason, onChange }: ReasonFieldsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="bodySmall" weight="medium" color="textSecondary">
        {t('trading.plan.reason')}
      </AppText>
      <View style={styles.tags}>
        {zSetupTag.options.map((tag) => (
          <Chip
            key={tag}
            label={t(`trading.setupTag.${tag}`)}
            isSelected={reason.setupTag === tag}
            onPress={() => onChange({ ...reason, setupTag: reason.setupTag === tag ? null : tag })}
          />
        ))}
      </View>
      <TextField
        label={t('trading.plan.note')}
        isLabelHidden
        placeholder={t('trading.plan.note')}
        value={reason.entryNote ?? ''}
        onChangeText={(text) => onChange({ ...reason, entryNote: text || null })}
        maxLength={zTradeNote.maxLength ?? undefined}
        multiline
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
