import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../src/services/PlatformServices';

const showAsModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function DatePicker({ value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);

  return createPortal(
    <dialog ref={showAsModal} className="date-picker" onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onConfirm(date)}>
        <input
          data-testid="date-picker-input"
          type="date"
          required
          value={date}
          min={minimumDate}
          max={maximumDate}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          {t('common.cancel')}
        </button>
        <button>{t('common.done')}</button>
      </form>
    </dialog>,
    document.body,
  );
}
