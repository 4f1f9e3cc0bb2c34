import { useTranslation } from 'react-i18next';
import OptionSheet from '../ui/OptionSheet.js';
import LostSheet from './LostSheet.js';
import { useMoveOptions } from './useLeadOptions.js';

/**
 * Asks for a new owner or status, for one `lead` or for many, and gives it to `write`. `step` is
 * `{ field }`, ownerId or statusId, and then `{ lostStatusId }` while a reason is asked for.
 */
export default function MoveSheet({ step, onStep, lead, write }) {
  const { t } = useTranslation('leads');
  const options = useMoveOptions();
  const { field, lostStatusId } = step;
  const close = () => onStep(null);

  function choose(value) {
    if (value === lead?.[field]) return;
    const { kind } = options[field].find((option) => option.value === value);
    if (kind === 'lost') onStep({ lostStatusId: value });
    else write.mutate({ [field]: value });
  }

  if (lostStatusId) return <LostSheet statusId={lostStatusId} write={write} onClose={close} />;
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
