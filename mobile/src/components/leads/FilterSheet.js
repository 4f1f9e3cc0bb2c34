import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Row from '../ui/Row.js';
import SelectField from '../ui/SelectField.js';
import Sheet from '../ui/Sheet.js';
import { useOwnerOptions, useSourceOptions } from './useLeadOptions.js';

export default function FilterSheet({ filtering, onClose }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const { preset, chosen, choose, clear } = filtering;
  const owners = [{ value: undefined, label: t('filters.anyone') }, ...useOwnerOptions()];
  const sources = [{ value: undefined, label: t('filters.all') }, ...useSourceOptions()];
  const control = (name) => ({
    label: t(`fields.${name}`),
    value: chosen[name],
    onChange: (value) => choose({ [name]: value }),
  });

  function clearAndClose() {
    clear();
    onClose();
  }

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      {isManager && !preset.ownerId && <SelectField options={owners} {...control('ownerId')} />}
      {!preset.source && <ChoiceChips options={sources} {...control('source')} />}
      <Row align="stretch">
        <Button grow variant="soft" label={t('common:actions.clear')} onPress={clearAndClose} />
        <Button grow label={t('common:actions.done')} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
