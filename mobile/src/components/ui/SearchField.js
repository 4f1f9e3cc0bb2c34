import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  // In a sheet `value` comes back a render late, and meanwhile a phone would undo the keystroke.
  const [draft, setDraft] = useState({ over: value, text: value });
  if (draft.over !== value) setDraft({ over: value, text: value });

  function type(text) {
    setDraft({ over: value, text });
    onChange(text);
  }

  const clear = { icon: 'close-circle', label: t('actions.clear'), onPress: () => type('') };
  return (
    <TextField
      hideLabel
      kind="search"
      icon="search"
      label={label}
      placeholder={label}
      value={draft.text}
      onChange={type}
      action={draft.text ? clear : undefined}
      {...props}
    />
  );
}
