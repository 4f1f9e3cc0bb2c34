import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import ChangedFiguresCard from './ChangedFiguresCard.js';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 25;

/** Whose figures a backdated change would alter, before it is made. */
export default function PreviewSheet({ from, to, people, onConfirm, onClose }) {
  const { t } = useTranslation('organisation');
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const count = people.length;
  const range = format.range(from, to);
  return (
    <Sheet title={t('preview.title')} onClose={onClose}>
      <Banner
        tone={count ? 'warning' : 'success'}
        icon={count ? 'alert-circle' : 'checkmark-circle'}
        message={count ? t('preview.changes', { count, range }) : t('preview.none', { range })}
      />
      {people.slice(0, shown).map((person) => (
        <ChangedFiguresCard key={person.userId} {...person} />
      ))}
      {count > shown && (
        <Button
          variant="plain"
          label={t('preview.more', { remaining: count - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      <Button label={t('preview.confirm', { date: format.day(from) })} onPress={onConfirm} />
    </Sheet>
  );
}
