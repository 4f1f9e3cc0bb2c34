import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import PickerBox from '../ui/PickerBox.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import MoveSheet from './MoveSheet.js';
import { useStatusOptions } from './useLeadOptions.js';

export default function LeadDetailsCard({ lead }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const format = useFormat();
  const status = useStatusOptions().find(({ value }) => value === lead.statusId);
  const [step, setStep] = useState(null);
  const [lastField, setLastField] = useState(null);
  const write = useLeadWrite({
    toCalls: (change) => [leadCalls.update(lead, change)],
    onDone: () => setStep((open) => (open?.lostStatusId ? null : open)),
  });

  const picker = (field, shown) => ({
    label: t(`fields.${field}`),
    shown: write.isPending && lastField === field ? t('saving') : shown,
    icon: 'chevron-down',
    onPress() {
      setLastField(field);
      setStep({ field });
    },
  });

  return (
    <Card>
      <PickerBox {...picker('statusId', status?.label)} />
      {isManager && <PickerBox {...picker('ownerId', lead.ownerName)} />}
      <DetailRow label={t('fields.lostReason')} value={lead.lostReason} />
      <DetailRow label={t('fields.phone')} value={lead.phone} />
      <DetailRow label={t('fields.email')} value={lead.email} />
      <DetailRow label={t('fields.source')} value={t(`sources.${lead.source}`)} />
      <DetailRow label={t('added')} value={lead.createdAt && format.dateTime(lead.createdAt)} />
      {Boolean(lead.notes) && (
        <Stack>
          <Text color="muted">{t('fields.notes')}</Text>
          <Text selectable>{lead.notes}</Text>
        </Stack>
      )}
      {step && <MoveSheet step={step} onStep={setStep} lead={lead} write={write} />}
    </Card>
  );
}
