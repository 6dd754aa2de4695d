import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../common';

/** Renders nothing unless the server names its price source. */
export function PriceSourceNote() {
  const { t } = useTranslation();
  const source = useAppSelector((state) => state.marketData.priceSourceName);
  if (!source) return null;
  return (
    <AppText variant="labelSmall" weight="regular" color="textTertiary" align="right" style={styles.note}>
      {t('markets.priceSource', { source })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
});
