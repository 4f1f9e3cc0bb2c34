import { useTranslation } from 'react-i18next';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import FoldedList from './FoldedList.js';

export default function LeftOutCard({ preview: { rows, counts, skipped } }) {
  const { t } = useTranslation('imports');
  const refused = [
    ...rows.invalid.map((row) => ({ ...row, icon: 'alert-circle-outline', tone: 'danger' })),
    ...rows.duplicates.map((row) => ({ ...row, icon: 'copy-outline', tone: 'warning' })),
  ];
  const remarks = skipped.map(({ line, text }) => ({
    line,
    name: text,
    cause: t('leftOut.notLead'),
    icon: 'remove-outline',
    tone: 'neutral',
  }));
  if (refused.length + remarks.length === 0) return null;
  return (
    <Section title={t('leftOut.title')}>
      <FoldedList shown={3}>
        {[...refused, ...remarks].map(({ line, name, cause, ...look }) => (
          <ListRow
            key={line}
            title={[t('leftOut.row', { line }), name].filter(Boolean).join(': ')}
            detail={cause}
            {...look}
          />
        ))}
      </FoldedList>
      {refused.length < counts.invalid + counts.duplicates && (
        <Text variant="caption" color="muted">
          {t('leftOut.more')}
        </Text>
      )}
    </Section>
  );
}
