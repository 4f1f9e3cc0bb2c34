import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';
import { STATE_LOOKS } from './stateLooks.js';

export default function ImportCard({ record }) {
  const { id, filename, state, created, userName, createdAt } = record;
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card flush>
      <ListRow
        {...STATE_LOOKS[state]}
        title={filename}
        detail={`${format.dateTime(createdAt)} · ${userName}`}
        onPress={() => navigation.navigate('LeadImport', { id })}
      >
        <Text variant="chip" color={STATE_LOOKS[state].tone}>
          {state === 'done' ? t('added', { count: created }) : t(`states.${state}`)}
        </Text>
      </ListRow>
    </Card>
  );
}
