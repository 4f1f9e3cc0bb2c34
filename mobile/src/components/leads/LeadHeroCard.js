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
      <Row gap="lg">
        <Avatar name={lead.name} size={56} />
        <Stack grow>
          <Text selectable role="heading" aria-level={2} variant="title" color="onBrand">
            {lead.name}
          </Text>
          {Boolean(lead.company) && <Text color="onBrandMuted">{lead.company}</Text>}
          {lead.value != null && (
            <Text variant="heading" color="onBrand">
              {format.money(lead.value)}
            </Text>
          )}
        </Stack>
      </Row>
      {Boolean(lead.phone || lead.email) && <ContactButtons lead={lead} />}
    </HeroCard>
  );
}
