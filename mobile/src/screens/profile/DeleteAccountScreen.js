import { deleteAccountSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/profile.js';
import PasswordField from '../../components/accounts/PasswordField.js';
import DeletionWarnings from '../../components/profile/DeletionWarnings.js';
import ListCard from '../../components/ui/ListCard.js';
import ListRow from '../../components/ui/ListRow.js';
import Screen from '../../components/ui/Screen.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { showToast } from '../../components/ui/toast.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';

export default function DeleteAccountScreen() {
  const { t } = useTranslation('accounts');
  const { organisation, signOut } = useSession();
  const form = useSchemaForm(deleteAccountSchema, { password: '' });
  const deletion = useDeleteAccount({
    form,
    onSuccess() {
      signOut();
      showToast({ message: t('deletion.done') });
    },
  });
  return (
    <FormProvider {...form}>
      <Screen
        title={t('deletion.title')}
        refreshable={false}
        footer={<SubmitButton write={deletion} tone="danger" label={t('deletion.submit')} />}
      >
        <DeletionWarnings />
        <ListCard>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('deletion.removed')}
            detail={t('deletion.removedDetail')}
          />
          <ListRow
            icon="archive-outline"
            title={t('deletion.kept', { organisation: organisation.name })}
            detail={t('deletion.keptDetail')}
          />
        </ListCard>
        <PasswordField label={t('fields.currentPassword')} />
      </Screen>
    </FormProvider>
  );
}
