import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useLanguage } from '../../store/LanguageContext.js';
import { useServices } from '../../store/ServicesContext.js';
import PickerBox from './PickerBox.js';

// The device's picker always takes and gives 'YYYY-MM-DDTHH:mm'.
const MODES = {
  date: {
    initial: (format) => format.today(),
    toPicker: (date) => `${date}T12:00`,
    fromPicker: (picked) => picked.slice(0, 10),
    show: (date, format) => format.day(date),
  },
  time: {
    initial: () => '09:00',
    toPicker: (time) => `2001-01-01T${time}`,
    fromPicker: (picked) => picked.slice(11),
    show: (time, format) => format.clock(time),
  },
  datetime: {
    initial: (format) => `${format.today()}T09:00`,
    toPicker: (value) => value,
    fromPicker: (picked) => picked,
    show: (value, format) =>
      `${format.nearDay(value.slice(0, 10))}, ${format.clock(value.slice(11))}`,
  },
};

/** By `mode`, the value is a day, a time of day or 'YYYY-MM-DDTHH:mm', on the organisation's clock. */
export default function DateField({ mode = 'date', value, onChange, min, max, ...field }) {
  const { DatePicker } = useServices();
  const { locale } = useLanguage();
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { initial, toPicker, fromPicker, show } = MODES[mode];

  function confirm(picked) {
    setOpen(false);
    onChange(fromPicker(picked));
  }

  return (
    <>
      <PickerBox
        {...field}
        shown={value && show(value, format)}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          mode={mode}
          value={toPicker(value || initial(format))}
          min={min && toPicker(min)}
          max={max && toPicker(max)}
          locale={locale}
          labels={{ title: field.label, confirm: t('actions.done'), cancel: t('actions.cancel') }}
          onConfirm={confirm}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}
