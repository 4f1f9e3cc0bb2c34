import { useMemo, useState } from 'react';

/**
 * A list's search and `chosen` filters, which narrow its `preset` ones. `filters` is all of them.
 * `searchKey` changes when the search field is to be emptied.
 */
export function useFiltering(preset) {
  const [search, setSearch] = useState('');
  const [searchKey, setSearchKey] = useState(0);
  const [chosen, setChosen] = useState({});
  return {
    preset,
    chosen,
    searchKey,
    setSearch,
    filters: useMemo(
      () => ({ q: search || undefined, ...chosen, ...preset }),
      [preset, chosen, search],
    ),
    isNarrowed: Boolean(search) || Object.values(chosen).some(Boolean),
    choose: (change) => setChosen({ ...chosen, ...change }),
    clear() {
      setSearch('');
      setSearchKey(searchKey + 1);
      setChosen({});
    },
  };
}
