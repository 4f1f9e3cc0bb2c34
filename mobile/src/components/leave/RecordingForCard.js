import { useTranslation } from 'react-i18next';
import { usePerson } from '../../api/people.js';
import Avatar from '../ui/Avatar.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import QueryState from '../ui/QueryState.js';

export default function RecordingForCard({ userId }) {
  const { t } = useTranslation('leave');
  return (
    <QueryState query={usePerson(encodeURIComponent(userId))} rows={1}>
      {({ name }) => (
        <ListCard>
          <ListRow leading={<Avatar name={name} />} title={name} detail={t('record.about')} />
        </ListCard>
      )}
    </QueryState>
  );
}
