import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useSession } from '../../store/SessionContext.js';
import PickerBox from '../ui/PickerBox.js';
import Row from '../ui/Row.js';
import MoveSheet from './MoveSheet.js';
import { useFinishRungReminders } from './useFinishRungReminders.js';
import { labelIn, useStatusOptions } from './useLeadOptions.js';

/** A choice in either is saved at once. */
export default function StatusAndOwner({ lead }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const statusName = labelIn(useStatusOptions(), lead.statusId);
  const [step, setStep] = useState(null);
  const [lastField, setLastField] = useState(null);
  const finishRungReminders = useFinishRungReminders();
  const write = useLeadWrite({
    toCalls: (change) => finishRungReminders(leadCalls.update(lead, change)),
    onDone: () => setStep((open) => (open?.statusId ? null : open)),
  });

  const renderPicker = (field, shown) => (
    <View style={styles.half}>
      <PickerBox
        label={t(`fields.${field}`)}
        shown={write.isPending && lastField === field ? t('saving') : shown}
        icon="chevron-down"
        onPress={() => {
          setLastField(field);
          setStep({ field });
        }}
      />
    </View>
  );

  return (
    <Row wrap gap="md" align="flex-start">
      {renderPicker('statusId', statusName)}
      {isManager && renderPicker('ownerId', lead.ownerName)}
      {step && <MoveSheet step={step} onStep={setStep} lead={lead} write={write} />}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 160 } });
