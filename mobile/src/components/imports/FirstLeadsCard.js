import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';

export default function FirstLeadsCard({ leads }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  if (leads.length === 0) return null;
  return (
    <Section title={t('firstLeads')}>
      <ListCard>
        {leads.map(({ name, company, phone, email, value }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            detail={[company, phone, email, value != null && format.money(value)]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </ListCard>
    </Section>
  );
}
