import { IMPORT_LIMITS } from '@punchline/rules/schemas/imports';
import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';

const STEP_ICONS = { file: 'grid-outline', check: 'eye-outline', repeat: 'copy-outline' };

export default function ImportGuideCard() {
  const { t } = useTranslation('imports');
  return (
    <ListCard>
      {Object.entries(STEP_ICONS).map(([step, icon]) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`guide.${step}.title`)}
          detail={t(`guide.${step}.detail`, IMPORT_LIMITS)}
        />
      ))}
    </ListCard>
  );
}
