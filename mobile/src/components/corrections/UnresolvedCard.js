import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import { describeChange } from './describeChange.js';
import PersonDayRow from './PersonDayRow.js';

export default function UnresolvedCard({ item, onFix }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  return (
    <Card role="group" aria-label={item.name}>
      <PersonDayRow day={item} />
      <Row spread wrap>
        <Text variant="strong">{describeChange(item.event, { t, format })}</Text>
        <Chip tone="warning" label={t(`clock:causes.${item.cause}`)} />
      </Row>
      <Button variant="soft" label={t(item.event.review ? 'review' : 'add.out')} onPress={onFix} />
    </Card>
  );
}
