import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner.js';
import Section from '../ui/Section.js';
import UnsentBanner from './UnsentBanner.js';

export default function LeadListHeader({ total, selection, savedCopy }) {
  const { t } = useTranslation('leads');

  function selectAction() {
    if (!selection.isActive) return { label: t('select.start'), onPress: selection.selectNone };
    if (selection.isAll) return { label: t('select.none'), onPress: selection.selectNone };
    return { label: t('select.all'), onPress: selection.selectAll };
  }

  return (
    <>
      <UnsentBanner />
      {savedCopy && (
        <Banner
          icon="phone-portrait-outline"
          message={t(savedCopy.complete ? 'list.savedCopy' : 'list.partCopy')}
        />
      )}
      {total > 0 && (
        <Section
          title={t('list.count', { count: total })}
          action={savedCopy ? undefined : selectAction()}
        />
      )}
    </>
  );
}
