import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fetchDuplicates, useDuplicates } from '../../api/leads.js';
import { useDebounced } from '../../hooks/useDebounced.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useSession } from '../../store/SessionContext.js';

/**
 * The `duplicates` of a phone or email as it is typed. `maySave()` asks about them too, since their
 * warning may be behind the keyboard, or yet to arrive.
 */
export function useDuplicateCheck(form, original, exceptId) {
  const { t } = useTranslation('leads');
  const { api } = useSession();
  const confirm = useConfirm();
  const [typedPhone, typedEmail] = useWatch({ control: form.control, name: ['phone', 'email'] });
  const phone = typedPhone === original.phone ? '' : typedPhone;
  const email = typedEmail === original.email ? '' : typedEmail;
  const duplicates = useDuplicates({
    phone: useDebounced(phone),
    email: useDebounced(email),
    exceptId,
  });

  async function maySave() {
    if (!(phone || email)) return true;
    const [duplicate] = await fetchDuplicates(api, { phone, email, exceptId });
    if (!duplicate) return true;
    return confirm({
      title: t('duplicates.title'),
      message: t('duplicates.warning', duplicate),
      confirmLabel: t('duplicates.saveAnyway'),
      cancelLabel: t('common:discard.keep'),
      tone: 'primary',
    });
  }

  return { duplicates, maySave };
}
