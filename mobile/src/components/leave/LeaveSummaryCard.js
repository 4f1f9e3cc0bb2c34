import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Section from '../ui/Section.js';
import OwnBalanceCard from './OwnBalanceCard.js';
import RequestLeaveButton from './RequestLeaveButton.js';

export default function LeaveSummaryCard() {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  return (
    <Section
      title={t('title')}
      action={{ label: t('tabs.mine'), onPress: () => navigation.navigate('Leave') }}
    >
      <OwnBalanceCard>
        <RequestLeaveButton variant="soft" />
      </OwnBalanceCard>
    </Section>
  );
}
