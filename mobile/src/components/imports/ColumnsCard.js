import { IMPORT_FIELDS } from '@punchline/rules/schemas/imports';
import { useTranslation } from 'react-i18next';
import Section from '../ui/Section.js';
import SwitchField from '../ui/SwitchField.js';
import Text from '../ui/Text.js';
import { columnTitle } from './columnTitle.js';
import FoldedList from './FoldedList.js';
import MappingRow from './MappingRow.js';

const QUIET_FIELDS = ['extra', 'skip'];

export default function ColumnsCard({ preview, onChange }) {
  const { t } = useTranslation('imports');
  const fields = IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) }));
  return (
    <Section title={t('columns.title')}>
      <Text variant="caption" color="muted">
        {t('columns.hint')}
      </Text>
      {!preview.headingsKnown && (
        <SwitchField
          label={t('columns.hasHeadings')}
          value={preview.hasHeadings}
          onChange={(hasHeadings) => onChange({ hasHeadings })}
        />
      )}
      <FoldedList shown={10}>
        {preview.columns.map((column) => (
          <MappingRow
            key={column.index}
            title={columnTitle(column, t)}
            detail={column.examples.join(' · ')}
            tone={QUIET_FIELDS.includes(column.field) ? 'neutral' : 'primary'}
            options={fields}
            value={column.field}
            onChange={(field) => onChange({ columns: { [column.index]: field } })}
          />
        ))}
      </FoldedList>
    </Section>
  );
}
