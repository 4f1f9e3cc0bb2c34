import Card from '../ui/Card.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

/** A titled card whose `basis` says which leads its figures count. */
export default function FigureCard({ title, basis, children }) {
  return (
    <Card role="group" aria-label={title}>
      <Stack>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {basis}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
