import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import FigureCard from './FigureCard.js';
import FigureRow from './FigureRow.js';

export default function StatusCountsCard({ report, basis, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const inUse = report.byStatus.filter(({ count }) => count > 0);
  return (
    <FigureCard title={t('byStatus')} basis={basis}>
      {inUse.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {inUse.map(({ statusId, count, color }) => (
            <View key={statusId} style={{ flex: count, backgroundColor: color }} />
          ))}
        </View>
      )}
      <View>
        {report.byStatus.map(({ statusId, name, color, count }) => (
          <FigureRow
            key={statusId}
            dot={color}
            label={name}
            value={format.number(count)}
            onPress={() => onOpen(name, { statusId })}
          />
        ))}
      </View>
    </FigureCard>
  );
}

const useStyles = themedStyles(({ radii }) => ({
  bar: { height: 16, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
}));
