import { useState } from 'react';

/**
 * Which leads of a list are ticked: some by id, or all that match `filters` but for some. `target`
 * says so in the words of POST /leads/bulk.
 */
export function useSelection(filters, total = 0, startsWithAll = false) {
  const [saved, setSaved] = useState(startsWithAll ? { allOf: filters, ids: [] } : null);
  // "All" meant the list as it was. It must not come to mean another list.
  const state = saved?.allOf && saved.allOf !== filters ? { ids: [] } : saved;
  const { allOf, ids = [] } = state ?? {};
  const isAll = Boolean(allOf);
  return {
    isActive: state !== null,
    isAll,
    count: isAll ? Math.max(0, total - ids.length) : ids.length,
    target: isAll ? { filters, exceptIds: ids } : { ids },
    has: (id) => ids.includes(id) !== isAll,
    toggle: (id) =>
      setSaved({ allOf, ids: ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id] }),
    selectNone: () => setSaved({ ids: [] }),
    selectAll: () => setSaved({ allOf: filters, ids: [] }),
    stop: () => setSaved(null),
  };
}
