import { readServerUrl } from '@punchline/rules/inviteLinks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isPunchlineServer } from '../../api/accounts.js';
import { useSession } from '../../store/SessionContext.js';

/** `connect(address)` makes it the app's server if Punchline answers there, and says whether it did. */
export function useConnect() {
  const { t } = useTranslation('accounts');
  const { chooseServer } = useSession();
  const {
    mutateAsync,
    isPending,
    data: fault,
  } = useMutation({
    async mutationFn(address) {
      const serverUrl = readServerUrl(address);
      if (!serverUrl) return 'accounts:server.notAnAddress';
      if (!(await isPunchlineServer(serverUrl))) return 'accounts:server.notFound';
      chooseServer(serverUrl);
    },
  });
  return {
    connect: async (address) => !(await mutateAsync(address)),
    isConnecting: isPending,
    error: fault && t(fault),
  };
}
