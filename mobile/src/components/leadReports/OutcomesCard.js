import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';
import FigureCard from './FigureCard.js';
import OutcomeRow from './OutcomeRow.js';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** Conversion for each of `rows`, whose `id` is a value of the leads list's `filter`. */
export default function OutcomesCard({ title, basis, rows, filter, onOpen }) {
  const { t } = useTranslation('leadReports');
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  return (
    <FigureCard title={title} basis={basis}>
      {rows.slice(0, shown).map((row) => (
        <OutcomeRow
          key={row.id}
          outcome={row}
          onOpen={(heading, kind) => onOpen(heading, { kind, [filter]: row.id })}
        />
      ))}
      {rows.length > shown && (
        <Button variant="plain" label={t('showMore')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </FigureCard>
  );
}
