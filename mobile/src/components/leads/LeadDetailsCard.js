import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import LinkedText from '../ui/LinkedText.js';
import Section from '../ui/Section.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

export default function LeadDetailsCard({ lead }) {
  const { t } = useTranslation('leads');
  const format = useFormat();
  return (
    <Section title={t('details')}>
      <Card>
        <DetailRow label={t('fields.lostReason')} value={lead.lostReason} />
        <DetailRow label={t('fields.phone')} value={lead.phone} />
        <DetailRow label={t('fields.email')} value={lead.email} />
        <DetailRow label={t('fields.source')} value={t(`sources.${lead.source}`)} />
        <DetailRow label={t('added')} value={lead.createdAt && format.dateTime(lead.createdAt)} />
        {Boolean(lead.notes) && (
          <Stack>
            <Text color="muted">{t('fields.notes')}</Text>
            <LinkedText>{lead.notes}</LinkedText>
          </Stack>
        )}
      </Card>
    </Section>
  );
}
