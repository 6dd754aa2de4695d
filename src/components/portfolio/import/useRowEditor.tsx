import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers } from '../../../api/generated';
import { addPrice, chooseCoin, type CoinDate } from '../../../domain/portfolio/importAnswers';
import { CoinPickerSheet } from '../../markets/CoinPickerSheet';
import { MissingPriceSheet } from './MissingPriceSheet';

/** The ticker whose coin can be chosen, and the price that can be entered for it. */
type EditedRow = { coinKey: string; missingPrice?: CoinDate };

/** The sheets that change a row's coin or price. Render `sheets` once. */
export function useRowEditor(answers: ImportAnswers, onChangeAnswers: (answers: ImportAnswers) => void) {
  const { t } = useTranslation();
  // The row outlives openSheet, so that a sheet keeps its texts while it closes.
  const [{ coinKey, missingPrice }, setRow] = useState<EditedRow>({ coinKey: '' });
  const [openSheet, setOpenSheet] = useState<'coin' | 'price'>();
  const closeSheet = (name: typeof openSheet) =>
    setOpenSheet((current) => (current === name ? undefined : current));

  function editRow(row: EditedRow) {
    setRow(row);
    setOpenSheet(row.missingPrice ? 'price' : 'coin');
  }

  const sheets = (
    <>
      <CoinPickerSheet
        isOpen={openSheet === 'coin'}
        title={t('portfolio.import.coinQuestion', { symbol: coinKey })}
        onSelect={(coinId) => onChangeAnswers(chooseCoin(answers, coinKey, coinId))}
        onClose={() => closeSheet('coin')}
      />
      {missingPrice && (
        <MissingPriceSheet
          isOpen={openSheet === 'price'}
          symbol={coinKey}
          date={missingPrice.date}
          onSubmit={(priceUsd) => {
            onChangeAnswers(addPrice(answers, missingPrice, priceUsd));
            closeSheet('price');
          }}
          onSearchCoin={() => setOpenSheet('coin')}
          onClose={() => closeSheet('price')}
        />
      )}
    </>
  );
  return { editRow, sheets };
}
