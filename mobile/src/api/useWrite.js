import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../components/ui/toast.js';
import { useSession } from '../store/SessionContext.js';
import { describeFailure, isTemporary, refusalOf } from './client.js';
import { refreshQueries } from './queryClient.js';

function showBesideFields(form, error) {
  const fields = Object.entries(refusalOf(error)?.fields ?? {});
  const shown = fields.filter(([name]) => name && form?.getValues(name) !== undefined);
  for (const [name, message] of shown) form.setError(name, { message }, { shouldFocus: true });
  return shown.length > 0;
}

/**
 * A mutation with the app's failure behaviour. `request(api, input)` makes the call, and `changes`
 * names the live events whose queries it outdates. A refusal shows beside the fields of `form`, or
 * as a toast, unless `onRefused(refusal, input)` returns true. A call that may yet succeed gets the
 * retry toast, with any `otherActions(input)` beside Retry.
 */
export function useWrite({ request, changes = [], form, onSuccess, onRefused, otherActions }) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const { t } = useTranslation();

  const write = useMutation({
    mutationFn: async (input) => (await request(api, input)).data,
    // A Retry left on screen would send the same thing a second time.
    onMutate: hideToast,
    onSuccess(answer, input) {
      refreshQueries(queryClient, changes);
      onSuccess?.(answer, input);
    },
    onError(error, input) {
      const message = describeFailure(error, t);
      if (isTemporary(error)) {
        const retry = { label: t('common:actions.retry'), onPress: () => write.mutate(input) };
        showToast({ message, tone: 'danger', actions: [...(otherActions?.(input) ?? []), retry] });
      } else if (!onRefused?.(refusalOf(error), input) && !showBesideFields(form, error)) {
        showToast({ message, tone: 'danger' });
      }
    },
  });

  // Retry sends the form as it was, so after an edit it would throw that edit away.
  useEffect(() => {
    if (!write.isError) return;
    return form?.subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && hideToast(),
    });
  }, [form, write.isError]);

  return write;
}
