import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';

export default function SubmitButton({ write, label, ...props }) {
  const { handleSubmit } = useFormContext();
  const { t } = useTranslation();
  return (
    <Button
      label={label ?? t('actions.save')}
      busy={write.isPending}
      onPress={handleSubmit((values) => write.mutate(values))}
      {...props}
    />
  );
}
