import { Children, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';
import ListCard from '../ui/ListCard.js';

/** A card that shows its first few rows until asked for the rest. */
export default function FoldedList({ shown, children }) {
  const { t } = useTranslation('imports');
  const [unfolded, setUnfolded] = useState(false);
  const rows = Children.toArray(children);
  if (unfolded || rows.length <= shown + 1) return <ListCard>{rows}</ListCard>;
  return (
    <ListCard>
      {rows.slice(0, shown)}
      <Button
        variant="plain"
        label={t('showMore', { more: rows.length - shown })}
        onPress={() => setUnfolded(true)}
      />
    </ListCard>
  );
}
