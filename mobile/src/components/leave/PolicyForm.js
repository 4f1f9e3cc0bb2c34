import { yearOf } from '@punchline/rules/leave/balance';
import { leavePolicySchema } from '@punchline/rules/schemas/leave';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangeLeavePolicy } from '../../api/leave.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import Card from '../ui/Card.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import FormScreen from '../ui/FormScreen.js';
import ListRow from '../ui/ListRow.js';
import SwitchField from '../ui/SwitchField.js';
import { showToast } from '../ui/toast.js';

export default function PolicyForm({ policy }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const { organisation } = useSession();
  const thisYear = yearOf(useFormat().today());
  const form = useSchemaForm(leavePolicySchema, policy);
  const save = useChangeLeavePolicy({
    form,
    onSuccess: () => showToast({ message: t('policy.saved') }),
  });
  const year = useWatch({ control: form.control, name: 'fromYear' });
  const years = [thisYear, thisYear + 1].map((value) => ({ value, label: String(value) }));
  return (
    <FormScreen title={t('policy.title')} form={form} write={save}>
      <Card flush>
        <ListRow
          icon="sunny-outline"
          title={t('policy.allowance', { count: organisation.annualLeaveDays })}
          detail={t('policy.allowanceHint')}
          onPress={() => navigation.navigate('OrganisationSettings')}
        />
      </Card>
      <Field
        name="carryOverCap"
        label={t('policy.carryOver')}
        hint={t('policy.carryOverHint')}
        kind="decimal"
      />
      <Field
        name="prorateFirstYear"
        as={SwitchField}
        label={t('policy.prorate')}
        hint={t('policy.prorateHint')}
      />
      <Field
        name="fromYear"
        as={ChoiceChips}
        label={t('policy.from')}
        hint={t('policy.fromHint', { year, previous: year - 1 })}
        options={years}
      />
    </FormScreen>
  );
}
