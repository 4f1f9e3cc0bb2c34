import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Card from './Card.js';
import Stack from './Stack.js';

export default function Skeleton({ rows = 3 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View style={[styles.line, styles.short]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  line: { width: '85%', height: 14, borderRadius: radii.pill, backgroundColor: colors.sunken },
  short: { width: '45%', backgroundColor: colors.border },
}));
