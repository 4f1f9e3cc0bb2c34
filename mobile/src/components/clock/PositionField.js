import { SECOND } from '@punchline/rules/time';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { findPosition } from '../../outbox/findPosition.js';
import { useServices } from '../../store/ServicesContext.js';
import Button from '../ui/Button.js';
import FieldFrame from '../ui/FieldFrame.js';
import { describePosition } from './describePlace.js';

const PATIENCE = 20 * SECOND;

/** Sets the form's `lat` and `lng` to where the phone is. */
export default function PositionField() {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const { location } = useServices();
  const { setValue, clearErrors } = useFormContext();
  const { fieldState } = useController({ name: 'lat' });
  const position = useWatch();
  const [search, setSearch] = useState(null);

  async function locate() {
    setSearch('running');
    const found = await findPosition(location, PATIENCE);
    setSearch(found ? null : 'failed');
    clearErrors(['lat', 'lng']);
    for (const [name, value] of Object.entries(found ?? {})) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  const instruction = t('workplaces.standThere');
  return (
    <FieldFrame
      label={t('workplaces.position')}
      hint={position.lng === null ? instruction : describePosition(position, { t, format })}
      error={search === 'failed' ? t('workplaces.noPosition') : fieldState.error && instruction}
    >
      <Button
        variant="soft"
        icon="locate-outline"
        label={t('workplaces.useMyPosition')}
        busy={search === 'running'}
        onPress={locate}
      />
    </FieldFrame>
  );
}
