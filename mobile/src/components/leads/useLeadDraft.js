import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../store/ServicesContext.js';
import { useSession } from '../../store/SessionContext.js';

const blankDraft = () => ({ clientId: uuid(), typed: {}, attempts: [] });

async function openDraft(storage, key) {
  let draft = JSON.parse(await storage.getItem(key)) ?? blankDraft();
  return {
    read: () => draft,
    keep(change) {
      draft = { ...draft, ...change };
      storage.setItem(key, JSON.stringify(draft));
    },
    clear() {
      draft = blankDraft();
      storage.removeItem(key);
    },
  };
}

/**
 * A form's unsaved work, kept on the phone: the fields `typed`, the values of earlier `attempts`
 * to save, and the `clientId` that makes those attempts one lead. Null until it has been read.
 */
export function useLeadDraft(name) {
  const { storage } = useServices();
  const key = `punchline.leadDraft.${useSession().accountKey}.${name}`;
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    openDraft(storage, key).then((draft) => setOpened({ key, draft }));
  }, [storage, key]);
  return opened?.key === key ? opened.draft : null;
}
