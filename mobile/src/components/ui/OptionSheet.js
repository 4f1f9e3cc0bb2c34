import { fold } from '@punchline/rules/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from './ListCard.js';
import OptionRow from './OptionRow.js';
import SearchField from './SearchField.js';
import Sheet from './Sheet.js';
import Text from './Text.js';

const SEARCH_FROM = 10;
const MOST_SHOWN = 40;

/** `options` are `{ value, label, detail?, leading? }`. Choosing one closes the sheet. */
export default function OptionSheet({ title, options, value, onChoose, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length >= SEARCH_FROM;
  const wanted = fold(search);
  const matches = options.filter(
    ({ label, detail }) => !wanted || fold(`${label} ${detail ?? ''}`).includes(wanted),
  );
  const chosenBeyond = matches.slice(MOST_SHOWN).filter((option) => option.value === value);
  const shown = [...chosenBeyond, ...matches.slice(0, MOST_SHOWN)];

  function choose(option) {
    onClose();
    onChoose(option.value);
  }

  return (
    <Sheet title={title} tall={isLong} onClose={onClose}>
      {isLong && <SearchField label={t('actions.search')} value={search} onChange={setSearch} />}
      {matches.length > 0 && (
        <ListCard>
          {shown.map((option) => (
            <OptionRow
              key={String(option.value)}
              chosen={option.value === value}
              leading={option.leading}
              title={option.label}
              detail={option.detail}
              onPress={() => choose(option)}
            />
          ))}
        </ListCard>
      )}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text color="muted" centered>
          {t(matches.length === 0 ? 'options.none' : 'options.more')}
        </Text>
      )}
    </Sheet>
  );
}
