import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChecklist, useTickChecklist } from '../../api/people.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import OwnClockSwitch from './OwnClockSwitch.js';

const STEPS = [
  { step: 'invited', icon: 'person-add-outline', screen: 'Invite' },
  { step: 'addedLead', icon: 'add-circle-outline', screen: 'LeadForm' },
  {
    step: 'checkedHours',
    icon: 'time-outline',
    screen: 'OrganisationSettings',
    doneByLooking: true,
  },
];

export default function ChecklistCard() {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { data: taken } = useChecklist();
  const tick = useTickChecklist();
  if (!taken || taken.dismissed || STEPS.every(({ step }) => taken[step])) return null;

  function open({ step, screen, doneByLooking }) {
    if (doneByLooking) tick.mutate({ [step]: true });
    navigation.navigate(screen);
  }

  return (
    <Section
      title={t('checklist.title')}
      action={{ label: t('checklist.hide'), onPress: () => tick.mutate({ dismissed: true }) }}
    >
      <ListCard>
        {STEPS.map((entry) => {
          const isDone = taken[entry.step];
          return (
            <ListRow
              key={entry.step}
              icon={isDone ? 'checkmark' : entry.icon}
              tone={isDone ? 'success' : 'primary'}
              title={t(`checklist.${entry.step}.title`)}
              detail={t(isDone ? 'common:actions.done' : `checklist.${entry.step}.detail`)}
              onPress={() => open(entry)}
            />
          );
        })}
      </ListCard>
      <OwnClockSwitch />
    </Section>
  );
}
