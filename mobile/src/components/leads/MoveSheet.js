import { useTranslation } from 'react-i18next';
import OptionSheet from '../ui/OptionSheet.js';
import LostSheet from './LostSheet.js';
import WonSheet from './WonSheet.js';
import { useMoveOptions } from './useLeadOptions.js';

/**
 * Asks for a new owner or status, for one `lead` or for many, and gives it to `write`. `step` is
 * `{ field }`, ownerId or statusId, and then `{ kind, statusId }` while it asks why a lead was lost
 * or what it was worth.
 */
export default function MoveSheet({ step, onStep, lead, write }) {
  const { t } = useTranslation('leads');
  const options = useMoveOptions();
  const { field, statusId } = step;
  const close = () => onStep(null);

  function choose(value) {
    if (value === lead?.[field]) return;
    const { kind } = options[field].find((option) => option.value === value);
    const lacksValue = lead && lead.value == null;
    if (kind === 'lost' || (kind === 'won' && lacksValue)) onStep({ kind, statusId: value });
    else write.mutate({ [field]: value });
  }

  const ClosingSheet = step.kind === 'won' ? WonSheet : LostSheet;
  if (statusId) return <ClosingSheet statusId={statusId} write={write} onClose={close} />;
  return (
    <OptionSheet
      title={t(`fields.${field}`)}
      options={options[field]}
      value={lead?.[field]}
      onChoose={choose}
      onClose={close}
    />
  );
}
