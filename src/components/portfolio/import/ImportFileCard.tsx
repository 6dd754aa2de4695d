import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../../api/generated';
import { Card, IconTile, ListRow, TextButton } from '../../common';
import { useFormatName } from './useFormatName';

type ImportFileCardProps = {
  fileName: string;
  format: ImportPreview['format'];
  onChangeFile: () => void;
  onEditColumns?: () => void;
};

export function ImportFileCard({ fileName, format, onChangeFile, onEditColumns }: ImportFileCardProps) {
  const { t } = useTranslation();
  const getFormatName = useFormatName();
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} />}
        title={fileName}
        subtitle={getFormatName(format)}
        isTruncated
        trailing={<TextButton label={t('portfolio.import.changeFile')} onPress={onChangeFile} />}
        hasDivider={onEditColumns !== undefined}
      />
      {onEditColumns && (
        <ListRow
          title={t('portfolio.import.columns.edit')}
          hasChevron
          hasDivider={false}
          onPress={onEditColumns}
        />
      )}
    </Card>
  );
}
