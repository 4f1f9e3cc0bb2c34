import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks/useDebounced.js';
import SearchField from '../ui/SearchField.js';

/** Calls `onSearch` only at a pause in typing, so that a keystroke redraws no list. */
export default function LeadSearchField({ onSearch }) {
  const { t } = useTranslation('leads');
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim());
  useEffect(() => onSearch(settled), [onSearch, settled]);
  return (
    <SearchField
      label={t('list.search')}
      placeholder={t('list.searchHint')}
      maxLength={200}
      value={typed}
      onChange={setTyped}
    />
  );
}
