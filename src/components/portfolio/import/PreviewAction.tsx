import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';
import { AppText, Button } from '../../common';

type PreviewActionProps = {
  preview: ImportPreview;
  isLoading: boolean;
  onCommit: () => void;
  onDone: () => void;
};

/** The main button below a preview. */
export function PreviewAction({ preview, isLoading, onCommit, onDone }: PreviewActionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = preview.addedRows.length;
  const needsAnswers = preview.skippedRows.some(({ reason }) => reason === 'needs_answer');
  if (needsAnswers || count > 0) {
    const label = needsAnswers
      ? t('portfolio.import.answerFirst')
      : t('portfolio.import.commit', { count, total: formatNumber(count) });
    return <Button label={label} disabled={needsAnswers} isLoading={isLoading} onPress={onCommit} />;
  }
  return (
    <>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('portfolio.import.nothingToAdd')}
      </AppText>
      <Button label={t('common.done')} variant="secondary" isLoading={isLoading} onPress={onDone} />
    </>
  );
}
