import { useNavigation } from '@react-navigation/native';

/** Opens the leads behind a figure, which counts those `created` or those `closed` in the range. */
export function useLeadLinks({ from, to, ownerId }) {
  const navigation = useNavigation();
  const open = (range) => (title, filters) => {
    const given = Object.entries({ title, ownerId, ...range, ...filters }).filter(
      ([, value]) => value,
    );
    navigation.navigate('LeadList', Object.fromEntries(given));
  };
  return {
    created: open({ createdFrom: from, createdTo: to }),
    closed: open({ closedFrom: from, closedTo: to }),
  };
}
