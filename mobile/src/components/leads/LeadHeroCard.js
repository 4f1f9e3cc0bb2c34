import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import HeroCard from '../ui/HeroCard.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import ContactButtons from './ContactButtons.js';

export default function LeadHeroCard({ lead }) {
  const format = useFormat();
  return (
    <HeroCard>
      <Stack gap="sm">
        <Row gap="md" align={lead.company ? 'flex-start' : 'center'}>
          <Stack grow>
            <Text selectable role="heading" aria-level={2} variant="title" color="onBrand">
              {lead.name}
            </Text>
            {Boolean(lead.company) && <Text color="onBrandMuted">{lead.company}</Text>}
          </Stack>
          <Avatar name={lead.name} />
        </Row>
        {lead.value != null && (
          <Text variant="title" color="onBrand">
            {format.money(lead.value)}
          </Text>
        )}
      </Stack>
      {Boolean(lead.phone || lead.email) && <ContactButtons lead={lead} />}
    </HeroCard>
  );
}
