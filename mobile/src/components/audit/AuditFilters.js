import { AUDIT_AREAS } from '@punchline/rules/schemas/audit';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import Row from '../ui/Row.js';
import SelectField from '../ui/SelectField.js';
import Stack from '../ui/Stack.js';

export default function AuditFilters({ filters, onChange }) {
  const { t } = useTranslation('audit');
  const people = usePeople().data ?? [];
  const choices = {
    area: AUDIT_AREAS.map((area) => ({ value: area, label: t(`areas.${area}`) })),
    userId: people.map(({ id, name }) => ({ value: id, label: name })),
  };
  return (
    <Row gap="md" align="flex-start">
      {Object.entries(choices).map(([name, options]) => (
        <Stack key={name} grow>
          <SelectField
            label={t(`filters.${name}`)}
            options={[{ value: undefined, label: t('filters.all') }, ...options]}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        </Stack>
      ))}
    </Row>
  );
}
