import { useFormat } from '../hooks/useFormat.js';
import { useWrite } from './useWrite.js';

export const CALENDAR_CHANGES = ['organisation.changed'];

/**
 * A write for changes that hold from `effectiveFrom`. When that is an earlier day, `mutate` only
 * asks which figures would change: `preview` then holds the props of a `PreviewSheet`.
 */
export function usePreviewedPatch(path, { toBody = (values) => values, form, onSuccess }) {
  const format = useFormat();
  const ask = useWrite({
    request: (api, body) => api.patch(path, body, { params: { preview: true } }),
    form,
  });
  const save = useWrite({
    request: (api, body) => api.patch(path, body),
    changes: CALENDAR_CHANGES,
    form,
    onSuccess,
  });

  function mutate(values) {
    const body = toBody(values);
    const reachesBack = body.effectiveFrom && body.effectiveFrom < format.today();
    (reachesBack ? ask : save).mutate(body);
  }

  function onConfirm() {
    save.mutate(ask.variables);
    ask.reset();
  }

  return {
    ...save,
    mutate,
    isPending: ask.isPending || save.isPending,
    preview: ask.data && { ...ask.data, onConfirm, onClose: ask.reset },
  };
}
