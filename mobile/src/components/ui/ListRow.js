import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Icon from './Icon.js';
import IconBadge from './IconBadge.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** Leads with `icon` or any `leading`. One that can be tapped ends in a chevron unless given `trailing`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  detail,
  trailing,
  children,
  style,
  ...props
}) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.row, style]} {...props}>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Stack grow>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} />)}
    </Surface>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
