import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '../../api/apiError';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { useCoin } from '../../store/market';
import {
  isTransactionOperation,
  type QueuedWrite,
  type WriteOperation,
} from '../../store/writeQueue/queuedWrite';
import { discardWrite } from '../../store/writeQueue/submitWrite';
import { createStyles, getTint, radii, spacing, useColors } from '../../theme';
import { AppText, ConfirmDialog, TextButton } from '../common';
import { usePrivateFormatters } from '../portfolio/usePrivateFormatters';

function getCoinId(operation: WriteOperation): string | undefined {
  if (isTransactionOperation(operation)) return operation.transaction.coinId;
  return operation.type === 'reorderWatchlist' ? undefined : operation.coinId;
}

export function RefusedWriteCard({ write: { id, operation, refusal } }: { write: QueuedWrite }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatQuantity } = usePrivateFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasTypedInput = operation.type === 'saveTransaction';
  const discardRefusedWrite = () => void dispatch(discardWrite(id));
  const coinId = getCoinId(operation);
  const symbol = useCoin(coinId)?.symbol ?? coinId ?? '';
  const change = isTransactionOperation(operation)
    ? t(`queue.operations.${operation.type}`, {
        side: t(`portfolio.side.${operation.transaction.side}`),
        quantity: formatQuantity(operation.transaction.quantity, symbol),
        date: formatDate(operation.transaction.date),
      })
    : t(`queue.operations.${operation.type}`, { symbol });

  return (
    <View style={styles.card} testID="refused-write">
      <CircleAlert color={colors.negativeText} size={18} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          <AppText weight="semibold">{t('queue.refusedTitle', { change })}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {translateError(refusal, t)}
          </AppText>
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
