import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddHolidays, useHolidaySuggestions } from '../../api/holidays.js';
import HolidayChoiceRow from '../../components/schedules/HolidayChoiceRow.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ListCard from '../../components/ui/ListCard.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import SelectField from '../../components/ui/SelectField.js';
import Text from '../../components/ui/Text.js';

export default function PublicHolidaysScreen({ navigation, route }) {
  const { year } = route.params;
  const { t } = useTranslation('schedules');
  const [region, setRegion] = useState('');
  const [choices, setChoices] = useState({});
  const query = useHolidaySuggestions({ year, region });
  const add = useAddHolidays({ onSuccess: () => navigation.goBack() });

  const isChosen = ({ date, isPublic, isAdded, isLocked }) =>
    !isAdded && !isLocked && (choices[date] ?? isPublic);
  const chosen = query.data?.holidays.filter(isChosen) ?? [];
  const addButton = (
    <Button
      label={t('public.add', { count: chosen.length })}
      busy={add.isPending}
      onPress={() => add.mutate(chosen)}
    />
  );
  return (
    <Screen title={t('public.title', { year })} footer={chosen.length > 0 && addButton}>
      <QueryState query={query}>
        {({ countryName, regions, holidays }) =>
          holidays.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title={t('public.none', { country: countryName })}
              message={t('public.noneMessage')}
            />
          ) : (
            <Section title={countryName}>
              <Text color="muted">{t('public.intro')}</Text>
              {regions.length > 0 && (
                <SelectField
                  label={t('public.region')}
                  value={region}
                  onChange={setRegion}
                  options={[
                    { value: '', label: t('public.wholeCountry') },
                    ...regions.map(({ code, name }) => ({ value: code, label: name })),
                  ]}
                />
              )}
              <ListCard>
                {holidays.map((holiday) => (
                  <HolidayChoiceRow
                    key={holiday.date}
                    holiday={holiday}
                    chosen={isChosen(holiday)}
                    onToggle={() => setChoices({ ...choices, [holiday.date]: !isChosen(holiday) })}
                  />
                ))}
              </ListCard>
              <Text variant="caption" color="muted">
                {t('public.credit')}
              </Text>
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
