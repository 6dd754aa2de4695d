import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { zTradeNote } from '../../../api/generated/zod.gen';
import type { TradePlan } from '../../../domain/trading/tradePlan';
import { sizes } from '../../../theme';
import { AppText, TextField } from '../../common';
import { SetupTagChips } from '../../journal/SetupTagChips';

export type TradeReason = Pick<TradePlan, 'setupTag' | 'entryNote'>;

type ReasonFieldsProps = { reason: TradeReason; onChange: (reason: TradeReason) => void };

export function ReasonFields({ reason, onChange }: ReasonFieldsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="bodySmall" weight="medium" color="textSecondary">
        {t('trading.plan.reason')}
      </AppText>
      <SetupTagChips value={reason.setupTag} onChange={(setupTag) => onChange({ ...reason, setupTag })} />
      <TextField
        label={t('trading.plan.note')}
        isLabelHidden
        placeholder={t('trading.plan.note')}
        value={reason.entryNote ?? ''}
        onChangeText={(text) => onChange({ ...reason, entryNote: text || null })}
        maxLength={zTradeNote.maxLength ?? undefined}
        multiline
        style={styles.note}
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { minHeight: sizes.touchTarget } });
