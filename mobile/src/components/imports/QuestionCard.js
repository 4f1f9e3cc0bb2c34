import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import IconBadge from '../ui/IconBadge.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { columnTitle } from './columnTitle.js';

function askAboutColumn({ field, columns: rivals }, columns, t) {
  const candidates = columns.filter(({ index }) => rivals.includes(index));
  const released = candidates.filter((column) => column.field === field);
  return {
    title: t('questions.column', { field: t(`fields.${field}`) }),
    options: candidates.map((column) => ({
      value: column.index,
      label: `${columnTitle(column, t)} (${column.examples[0].slice(0, 24)})`,
    })),
    changesFor: (chosen) => ({
      columns: {
        ...Object.fromEntries(released.map(({ index }) => [index, 'extra'])),
        [chosen]: field,
      },
    }),
  };
}

function askAboutReading({ kind, example, options }, format, t) {
  const show = kind === 'decimalMark' ? format.money : format.day;
  return {
    title: t(`questions.${kind}`, { example }),
    options: options.map(({ answer, reading }) => ({
      value: answer,
      label:
        kind === 'decimalMark' && example.includes(answer)
          ? t('questions.withDecimals', { amount: show(reading) })
          : show(reading),
    })),
    changesFor: (answer) => ({ [kind]: answer }),
  };
}

/** Something that the file leaves open, and that the import will not guess. */
export default function QuestionCard({ question, columns, onChange }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const isOpen = question.answer === null;
  const { title, options, changesFor } =
    question.kind === 'column'
      ? askAboutColumn(question, columns, t)
      : askAboutReading(question, format, t);
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={isOpen ? 'help' : 'checkmark'} tone={isOpen ? 'warning' : 'success'} />
        <Stack grow>
          <Text variant="strong">{title}</Text>
        </Stack>
      </Row>
      <ChoiceChips
        hideLabel
        label={title}
        options={options}
        value={question.answer}
        onChange={(answer) => onChange(changesFor(answer))}
      />
    </Card>
  );
}
