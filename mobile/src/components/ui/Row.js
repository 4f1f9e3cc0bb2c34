import Stack from './Stack.js';

/** Lays children side by side. `spread` pushes them to the two ends. */
export default function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Stack gap={gap} style={[layout, style]} {...props} />;
}
