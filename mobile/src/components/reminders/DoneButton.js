import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkReminder } from '../../api/reminders.js';
import { sizes } from '../../constants/layout.js';
import Icon from '../ui/Icon.js';
import { showToast } from '../ui/toast.js';
import Touchable from '../ui/Touchable.js';

export default function DoneButton({ id, title }) {
  const { t } = useTranslation('reminders');
  const mark = useMarkReminder({
    onSuccess({ done }) {
      const undo = { label: t('undo'), onPress: () => mark.mutate({ id, done: false }) };
      if (done) showToast({ message: t('markedDone'), actions: [undo] });
    },
  });
  const isTicked = !mark.isError && mark.variables?.done;
  return (
    <Touchable
      aria-label={t('markDone', { title })}
      disabled={mark.isPending}
      onPress={() => mark.mutate({ id, done: true })}
      style={styles.button}
    >
      <Icon
        name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isTicked ? 'success' : 'muted'}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
