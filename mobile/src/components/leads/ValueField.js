import { useSession } from '../../store/SessionContext.js';
import Field from '../ui/Field.js';

export default function ValueField(props) {
  const { currency } = useSession().organisation;
  return <Field name="value" kind="decimal" placeholder={currency} {...props} />;
}
