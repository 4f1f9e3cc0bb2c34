import { useResource } from './reads.js';

const toOptions = (places) =>
  places.map(({ code, name }) => ({ value: code, label: name, detail: code }));

const toRegionOptions = ({ timeZones, countries, currencies }) => ({
  timeZones: timeZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
  countries: toOptions(countries),
  currencies: toOptions(currencies),
});

export const useRegionOptions = () => useResource('/regions', { select: toRegionOptions });
