import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, StickyFooter } from '../../common';

type PlanFooterProps = {
  submitLabel: string;
  onSubmit: () => void;
  onRemove: (() => void) | undefined;
  isLoading?: boolean;
};

export function PlanFooter({ submitLabel, onSubmit, onRemove, isLoading }: PlanFooterProps) {
  const { t } = useTranslation();
  return (
    <StickyFooter style={styles.row}>
      {onRemove && (
        <Button label={t('common.remove')} variant="secondary" disabled={isLoading} onPress={onRemove} />
      )}
      <Button label={submitLabel} isLoading={isLoading} onPress={onSubmit} style={styles.submit} />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  submit: { flex: 1 },
});
