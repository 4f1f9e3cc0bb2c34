import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import Row from '../ui/Row.js';

/** A form's `start` and `end`, kept in order. A single day stays one when its start is moved. */
export default function DateSpanFields({ min, max, onChange }) {
  const { t } = useTranslation('leave');
  const { setValue } = useFormContext();
  const [start, end] = useWatch({ name: ['start', 'end'] });

  function setSpan(span) {
    setValue('start', span.start, { shouldDirty: true });
    setValue('end', span.end, { shouldDirty: true, shouldValidate: true });
    onChange?.(span);
  }

  return (
    <Row wrap gap="md" align="flex-start">
      <View style={styles.half}>
        <Field
          name="start"
          as={DateField}
          label={t('fields.start')}
          min={min}
          max={max}
          onChange={(date) =>
            setSpan({ start: date, end: date > end || start === end ? date : end })
          }
        />
      </View>
      <View style={styles.half}>
        <Field
          name="end"
          as={DateField}
          label={t('fields.end')}
          min={min}
          max={max}
          onChange={(date) => setSpan({ start: date < start ? date : start, end: date })}
        />
      </View>
    </Row>
  );
}

// Side by side where each has room for a whole date.
const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 160 } });
