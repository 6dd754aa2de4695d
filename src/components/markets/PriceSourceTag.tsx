import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { createStyles, radii } from '../../theme';
import { AppText } from '../common';

/** Renders nothing unless the server names its price source. */
export function PriceSourceTag() {
  const styles = useStyles();
  const { t } = useTranslation();
  const source = useAppSelector((state) => state.marketData.priceSourceName);
  if (!source) return null;
  return (
    <AppText
      variant="labelSmall"
      color="textSecondary"
      numberOfLines={1}
      aria-label={t('markets.priceSource', { source })}
      style={styles.tag}
    >
      {source}
    </AppText>
  );
}

const useStyles = createStyles((colors) => ({
  tag: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
}));
