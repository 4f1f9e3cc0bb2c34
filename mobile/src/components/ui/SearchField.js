import { useTranslation } from 'react-i18next';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const clear = { icon: 'close-circle', label: t('actions.clear'), onPress: () => onChange('') };
  return (
    <TextField
      hideLabel
      kind="search"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      action={value ? clear : undefined}
      {...props}
    />
  );
}
