import { useTranslation } from 'react-i18next';
import Section from '../ui/Section.js';
import RequestCard from './RequestCard.js';

export default function DayRequests({ requests }) {
  const { t } = useTranslation('corrections');
  if (requests.length === 0) return null;
  return (
    <Section title={t('request.title')}>
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Section>
  );
}
