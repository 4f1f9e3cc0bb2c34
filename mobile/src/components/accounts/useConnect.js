import { readServerUrl } from '@punchline/rules/inviteLinks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isPunchlineServer } from '../../api/accounts.js';
import { useSession } from '../../store/SessionContext.js';

/** `connect(address)` makes it the app's server if Punchline answers there, and says whether it did. */
export function useConnect() {
  const { t } = useTranslation('accounts');
  const { chooseServer } = useSession();
  const { mutateAsync, isPending, data } = useMutation({
    async mutationFn(address) {
      const serverUrl = readServerUrl(address);
      const answered = serverUrl !== null && (await isPunchlineServer(serverUrl));
      if (answered) chooseServer(serverUrl);
      return answered;
    },
  });
  return {
    connect: mutateAsync,
    isConnecting: isPending,
    error: data === false ? t('server.notFound') : undefined,
  };
}
