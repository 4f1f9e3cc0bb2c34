import { useMemo, useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced.js';

/** A list's search and `chosen` filters, which narrow its `preset` ones. `filters` is all of them. */
export function useFiltering(preset) {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState({});
  const q = useDebounced(search.trim()) || undefined;
  return {
    preset,
    chosen,
    search,
    setSearch,
    filters: useMemo(() => ({ q, ...chosen, ...preset }), [preset, chosen, q]),
    isNarrowed: Boolean(q || search) || Object.values(chosen).some(Boolean),
    choose: (change) => setChosen({ ...chosen, ...change }),
    clear() {
      setSearch('');
      setChosen({});
    },
  };
}
