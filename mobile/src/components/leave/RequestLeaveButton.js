import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';

export default function RequestLeaveButton({ variant }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('request.title')}
      onPress={() => navigation.navigate('LeaveRequest')}
    />
  );
}
