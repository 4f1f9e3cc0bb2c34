import { useTranslation } from 'react-i18next';
import Section from '../ui/Section.js';
import FoldedList from './FoldedList.js';
import MappingRow from './MappingRow.js';

/** The file's statuses or owners that match none of the organisation's. */
export default function UnknownWordsCard({ title, words, options, onChange }) {
  const { t } = useTranslation('imports');
  if (words.length === 0) return null;
  return (
    <Section title={title}>
      <FoldedList shown={6}>
        {words.map(({ word, count, id }) => (
          <MappingRow
            key={word}
            title={word}
            detail={t('rows', { count })}
            options={options}
            value={id}
            onChange={(chosen) => onChange({ [word]: chosen })}
          />
        ))}
      </FoldedList>
    </Section>
  );
}
