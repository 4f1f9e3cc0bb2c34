import NativeDatePicker from 'react-native-date-picker';

// Values are 'YYYY-MM-DDTHH:mm' with no zone. Running the picker in UTC keeps the phone's zone out.
const toDate = (value) => (value ? new Date(`${value}:00Z`) : undefined);

// Android shows the nearest allowed date, but if the wheels are not moved it confirms the given one.
function withinLimits(value, min, max) {
  if (min && value < min) return min;
  return max && value > max ? max : value;
}

export default function DatePicker({ mode, value, min, max, locale, labels, onConfirm, onCancel }) {
  return (
    <NativeDatePicker
      modal
      open
      mode={mode}
      date={toDate(withinLimits(value, min, max))}
      minimumDate={toDate(min)}
      maximumDate={toDate(max)}
      timeZoneOffsetInMinutes={0}
      locale={locale}
      title={labels.title}
      confirmText={labels.confirm}
      cancelText={labels.cancel}
      onConfirm={(date) => onConfirm(date.toISOString().slice(0, 16))}
      onCancel={onCancel}
    />
  );
}
