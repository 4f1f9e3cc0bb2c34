import { addMonths } from '@punchline/rules/time';
import { useFormat } from '../../hooks/useFormat.js';
import Stepper from '../ui/Stepper.js';

export default function MonthStepper({ month, last, onChange }) {
  const format = useFormat();
  return (
    <Stepper
      label={format.month(month)}
      hasNext={!last || month < last}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
