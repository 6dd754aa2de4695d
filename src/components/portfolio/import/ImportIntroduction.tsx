import Columns3 from 'lucide-react-native/icons/columns-3';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme';
import { AppText, Card, EmptyNotice, IconTile, ListRow, Monogram, ScreenScroll } from '../../common';
import { useFormatName } from './useFormatName';

const FORMATS = ['coinbase', 'binance', 'kraken', 'delta', 'paperwick', 'custom'] as const;

export function ImportIntroduction() {
  const { t } = useTranslation();
  const getFormatName = useFormatName();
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
            leading={
              format === 'custom' ? (
                <IconTile icon={Columns3} size={sizes.logo} />
              ) : (
                <Monogram text={getFormatName(format)} />
              )
            }
            title={getFormatName(format)}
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
