import Avatar from '../ui/Avatar.js';
import HeroCard from '../ui/HeroCard.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

export default function PersonHeroCard({ person, place, trailing, children }) {
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={person.name} size={52} />
        <Stack grow>
          <Text variant="heading" color="onBrand">
            {person.name}
          </Text>
          <Text variant="caption" color="onBrandMuted">
            {place}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {children}
    </HeroCard>
  );
}
