import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function useOpenLeadsOf() {
  const navigation = useNavigation();
  const { t } = useTranslation('people');
  return ({ id, name }) =>
    navigation.navigate('LeadList', { ownerId: id, title: t('person.leadsOf', { name }) });
}
