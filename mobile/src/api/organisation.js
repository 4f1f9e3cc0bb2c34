import { TIME_RULES } from '@punchline/rules/attendance/timeRules';
import { useFormState } from 'react-hook-form';
import { useResource } from './reads.js';
import { usePreviewedPatch } from './usePreviewedPatch.js';

const toOptions = (places) =>
  places.map(({ code, name }) => ({ value: code, label: name, detail: code }));

const toRegionOptions = ({ timeZones, countries, currencies }) => ({
  timeZones: timeZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
  countries: toOptions(countries),
  currencies: toOptions(currencies),
});

export const useRegionOptions = () => useResource('/regions', { select: toRegionOptions });

/** Sends only the settings that were changed in `form`, so no other is backdated or overwritten. */
export function useUpdateOrganisation({ form, onSuccess }) {
  const { dirtyFields } = useFormState({ control: form.control });
  const changesTimeRules = TIME_RULES.some((name) => dirtyFields[name]);
  const toBody = ({ effectiveFrom, ...settings }) => ({
    ...Object.fromEntries(Object.entries(settings).filter(([name]) => dirtyFields[name])),
    ...(changesTimeRules && { effectiveFrom }),
  });
  return { ...usePreviewedPatch('/organisation', { toBody, form, onSuccess }), changesTimeRules };
}
