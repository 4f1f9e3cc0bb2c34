import Stack from './Stack.js';
import Text from './Text.js';

/** The label above a control, and its error or hint below. */
export default function FieldFrame({ label, hint, error, children }) {
  return (
    <Stack gap="xs">
      {label && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error ?? hint) && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}
