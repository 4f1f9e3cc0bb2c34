import { useTranslation } from 'react-i18next';
import { useYearOfLeave } from '../../api/leave.js';
import ListCard from '../ui/ListCard.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import LeaveRow from './LeaveRow.js';

export default function YearOfLeaveCard({ userId, year }) {
  const { t } = useTranslation('leave');
  return (
    <Section title={t('balance.requests', { year })}>
      <QueryState query={useYearOfLeave({ userId, year })} rows={1}>
        {(requests) =>
          requests.length > 0 ? (
            <ListCard>
              {requests.map((request) => (
                <LeaveRow key={request.id} request={request} />
              ))}
            </ListCard>
          ) : (
            <Text color="muted">{t('balance.noRequests')}</Text>
          )
        }
      </QueryState>
    </Section>
  );
}
