import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';

/** The form starts on `date`, or else today. With a `userId` it records their leave. */
export default function RequestLeaveButton({ variant, date, userId }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  return (
    <Button
      variant={variant}
      icon="add"
      label={t(userId ? 'record.title' : 'request.title')}
      onPress={() =>
        navigation.navigate('LeaveRequest', { ...(date && { date }), ...(userId && { userId }) })
      }
    />
  );
}
