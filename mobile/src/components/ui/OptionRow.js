import Icon from './Icon.js';
import ListRow from './ListRow.js';

export default function OptionRow({ chosen, ...row }) {
  const tick = <Icon name="checkmark-circle" color="primary" />;
  return <ListRow role="radio" aria-checked={chosen} trailing={chosen && tick} {...row} />;
}
