import { useQuery } from '@tanstack/react-query';
import { useServices } from '../store/ServicesContext.js';

const STORAGE_KEY = 'punchline.exactAlarmsOffered';

/** Android's page for alerts on time. Its switch cannot be read, so it `isDue` until opened once. */
export function useExactAlarmOffer() {
  const { alerts, storage } = useServices();
  const isAvailable = alerts.hasExactAlarmSetting();
  const offered = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => storage.getItem(STORAGE_KEY),
    enabled: isAvailable,
  });

  async function open() {
    await storage.setItem(STORAGE_KEY, 'yes');
    await offered.refetch();
    await alerts.openExactAlarmSetting();
  }

  return { isAvailable, isDue: offered.data === null, open };
}
