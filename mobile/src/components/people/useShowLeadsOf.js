import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export const hasLeadsToReassign = (person) => !person.active && person.openLeadCount > 0;

/**
 * Shows a person's leads. A deactivated person's open ones come selected, ready to reassign. Their
 * won and lost ones are left out, since reports would credit those to the new owner.
 */
export function useShowLeadsOf() {
  const navigation = useNavigation();
  const { t } = useTranslation('people');
  return (person) =>
    navigation.navigate('LeadList', {
      ownerId: person.id,
      title: t('person.leadsOf', { name: person.name }),
      ...(hasLeadsToReassign(person) && { kind: 'open', selectAll: true }),
    });
}
