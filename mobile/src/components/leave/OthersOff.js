import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';

export default function OthersOff({ count, people }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  if (count === 0) return <Banner tone="success" icon="people" message={t('review.nobodyOff')} />;
  const lines = [
    t('review.alsoOff'),
    ...people.map(({ name, start, end, status }) =>
      t(`review.other.${status}`, { name, dates: format.range(start, end) }),
    ),
    count > people.length && t('review.moreOff', { number: count - people.length }),
  ];
  return <Banner tone="warning" icon="people" message={lines.filter(Boolean).join('\n')} />;
}
