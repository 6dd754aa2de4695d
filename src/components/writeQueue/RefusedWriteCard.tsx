import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '../../api/apiError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { selectTransaction } from '../../store/portfolio/selectors';
import {
  isTransactionOperation,
  type QueuedWrite,
  type WriteOperation,
} from '../../store/writeQueue/queuedWrite';
import { discardWrite } from '../../store/writeQueue/submitWrite';
import { createStyles, getTint, radii, spacing, useColors } from '../../theme';
import { AppText, ConfirmDialog, TextButton } from '../common';
import { useTransactionSummary } from '../portfolio/useTransactionSummary';

function useChangeText(operation: WriteOperation): string {
  const { t } = useTranslation();
  const summarizeTransaction = useTransactionSummary();
  const coinId = 'coinId' in operation ? operation.coinId : undefined;
  const symbol = useCoin(coinId)?.symbol ?? coinId ?? '';
  if (!isTransactionOperation(operation)) return t(`queue.operations.${operation.type}`, { symbol });
  const summary = summarizeTransaction(operation.transaction);
  return operation.type === 'deleteTransaction'
    ? t('queue.operations.deleteTransaction', { summary })
    : summary;
}

export function RefusedWriteCard({ write: { id, operation, refusal } }: { write: QueuedWrite }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const summarizeTransaction = useTransactionSummary();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasTypedInput = operation.type === 'saveTransaction' || operation.type === 'editTransaction';
  const discardRefusedWrite = () => void dispatch(discardWrite(id));
  const change = useChangeText(operation);
  const current = useAppSelector((state) =>
    hasTypedInput ? selectTransaction(state, operation.transaction.id) : undefined,
  );

  return (
    <View style={styles.card} testID="refused-write">
      <CircleAlert color={colors.negativeText} size={18} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          <AppText weight="semibold">{t('queue.refusedTitle', { change })}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {translateError(refusal, t)}
          </AppText>
          {current && (
            <AppText variant="bodySmall" color="textSecondary">
              {t('queue.currentVersion', { summary: summarizeTransaction(current) })}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          {hasTypedInput && (
            <TextButton
              label={t('common.edit')}
              onPress={() => navigation.navigate('TransactionForm', { refusedWriteId: id })}
            />
          )}
          <TextButton
            label={t('queue.discard')}
            color="negative"
            onPress={hasTypedInput ? () => setIsConfirming(true) : discardRefusedWrite}
          />
        </View>
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('common.discard.title')}
        message={t('queue.refusedTitle', { change })}
        confirmLabel={t('queue.discard')}
        isDestructive
        onConfirm={discardRefusedWrite}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: getTint(colors.negative),
  },
  content: { flex: 1 },
  texts: { gap: 2 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xl },
}));
