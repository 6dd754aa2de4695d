import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps, PickerProps } from '../../src/services/PlatformServices';

const showAsModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

function InputDialog({
  type,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps & { type: 'date' | 'time' }) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);

  return createPortal(
    <dialog ref={showAsModal} className="date-picker" onCancel={onCancel}>
      <form method="dialog" onSubmit={() => onConfirm(text)}>
        <input
          data-testid={`${type}-picker-input`}
          type={type}
          required
          value={text}
          min={minimumDate}
          max={maximumDate}
          onChange={(event) => setText(event.target.value)}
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

export const DatePicker = (props: DatePickerProps) => <InputDialog type="date" {...props} />;

export const TimePicker = (props: PickerProps) => <InputDialog type="time" {...props} />;
