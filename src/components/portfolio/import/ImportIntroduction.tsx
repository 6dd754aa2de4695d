import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { AppText, Card, EmptyNotice, ListRow, Monogram, ScreenScroll } from '../../common';
import { FORMAT_NAMES } from './formatNames';

const FORMATS = ['coinbase', 'binance', 'kraken', 'delta', 'paperwick'] as const;

export function ImportIntroduction() {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyNotice
        icon={FileDown}
        title={t('portfolio.import.introTitle')}
        message={t('portfolio.import.introMessage')}
        isCompact
      />
      <Card variant="list">
        {FORMATS.map((format, index) => (
          <ListRow
            key={format}
            leading={<Monogram text={FORMAT_NAMES[format]} />}
            title={FORMAT_NAMES[format]}
            subtitle={t(`portfolio.import.formats.${format}`)}
            hasDivider={index < FORMATS.length - 1}
          />
        ))}
      </Card>
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {t('portfolio.import.limits')}
      </AppText>
    </ScreenScroll>
  );
}
