import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** A deactivated person's leads open selected, ready to reassign. */
export function useOpenLeadsOf() {
  const navigation = useNavigation();
  const { t } = useTranslation('people');
  return ({ id, name, active, leadCount }) =>
    navigation.navigate('LeadList', {
      ownerId: id,
      title: t('person.leadsOf', { name }),
      ...(!active && leadCount > 0 && { selectAll: true }),
    });
}
