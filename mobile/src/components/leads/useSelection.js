import { useCallback, useState } from 'react';

// "All" meant the list as it was. It must not come to mean another list.
const within = (filters, saved) => (saved?.allOf && saved.allOf !== filters ? { ids: [] } : saved);

function toggled(state, id) {
  const { allOf, ids = [] } = state ?? {};
  return { allOf, ids: ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id] };
}

/**
 * Which leads of a list are ticked: some by id, or all that match `filters` but for some. `target`
 * says so in the words of POST /leads/bulk.
 */
export function useSelection(filters, total = 0, startsWithAll = false) {
  const [saved, setSaved] = useState(startsWithAll ? { allOf: filters, ids: [] } : null);
  const state = within(filters, saved);
  const { allOf, ids = [] } = state ?? {};
  const isAll = Boolean(allOf);
  const toggle = useCallback(
    (id) => setSaved((last) => toggled(within(filters, last), id)),
    [filters],
  );
  return {
    isActive: state !== null,
    isAll,
    count: isAll ? Math.max(0, total - ids.length) : ids.length,
    target: isAll ? { filters, exceptIds: ids } : { ids },
    has: (id) => ids.includes(id) !== isAll,
    toggle,
    selectNone: () => setSaved({ ids: [] }),
    selectAll: () => setSaved({ allOf: filters, ids: [] }),
    stop: () => setSaved(null),
  };
}
