import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/layout.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import FilterSheet from './FilterSheet.js';
import LeadSearchField from './LeadSearchField.js';
import StatusTabs from './StatusTabs.js';

export default function LeadToolbar({ filtering, tabs }) {
  const { t } = useTranslation('leads');
  const [isOpen, setOpen] = useState(false);
  const { preset, chosen, choose, searchKey, setSearch } = filtering;

  return (
    <>
      <Row>
        <Stack grow>
          <LeadSearchField key={searchKey} onSearch={setSearch} />
        </Stack>
        <IconButton
          icon="options-outline"
          label={t('filters.title')}
          badge={[chosen.ownerId, chosen.source].filter(Boolean).length}
          style={styles.filters}
          onPress={() => setOpen(true)}
        />
      </Row>
      {tabs}
      {!tabs && !preset.statusId && (
        <StatusTabs
          kind={preset.kind}
          value={chosen.statusId}
          onChange={(statusId) => choose({ statusId })}
        />
      )}
      {isOpen && <FilterSheet filtering={filtering} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ filters: { width: sizes.control, height: sizes.control } });
