import { useTranslation } from 'react-i18next';
import { useSaveWebForm } from '../../api/leadForms.js';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import SwitchField from '../ui/SwitchField.js';
import Text from '../ui/Text.js';

export default function WebFormCard({ webForm }) {
  const { t } = useTranslation('leadForms');
  const format = useFormat();
  const save = useSaveWebForm(webForm.id);
  return (
    <Card>
      <Text variant="title">{webForm.name}</Text>
      <DetailRow label={t('team')} value={webForm.teamName ?? t('noTeam')} />
      <DetailRow label={t('received')} value={format.number(webForm.enquiryCount)} />
      <SwitchField
        label={t('active')}
        hint={webForm.active ? undefined : t('offHint')}
        value={webForm.active}
        disabled={save.isPending}
        onChange={(active) => save.mutate({ active })}
      />
    </Card>
  );
}
