import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';

/** Offers each way to get the first leads in. */
export default function NoLeadsYet({ icon, message }) {
  const styles = useStyles();
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { isManager } = useSession();
  const add = { label: t('add'), icon: 'add', onPress: () => navigation.navigate('LeadForm') };
  return (
    <View>
      <EmptyState icon={icon} title={t('empty.title')} message={message} action={add} />
      {isManager && (
        <Button
          variant="plain"
          label={t('empty.import')}
          style={styles.import}
          onPress={() => navigation.navigate('ImportLeads')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  import: { alignSelf: 'center', marginTop: -spacing.edge },
}));
