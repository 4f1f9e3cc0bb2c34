import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useOnResume } from '../../hooks/useOnResume.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import AfterCallSheet from './AfterCallSheet.js';
import { contactLinks } from './contactLinks.js';

const ICONS = { call: 'call', text: 'chatbubble', email: 'mail' };

/** Opens the phone's own apps. Coming back from a call asks how it went. */
export default function ContactButtons({ lead }) {
  const styles = useStyles();
  const { t } = useTranslation('leads');
  const openUrl = useOpenUrl();
  const [call, setCall] = useState(null);
  useOnResume(() => call === 'started' && setCall('ended'));

  async function open(way, url) {
    setCall(way === 'call' ? 'started' : null);
    if (!(await openUrl(url))) setCall(null);
  }

  return (
    <Row align="stretch">
      {Object.entries(contactLinks(lead)).map(([way, url]) => (
        <Touchable
          key={way}
          aria-label={t(`contact.${way}`)}
          style={styles.button}
          onPress={() => open(way, url)}
        >
          <Icon name={ICONS[way]} color="onBrand" />
          <Text variant="chip" color="onBrand" centered>
            {t(`contact.${way}`)}
          </Text>
        </Touchable>
      ))}
      {call === 'ended' && <AfterCallSheet lead={lead} onClose={() => setCall(null)} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brandGlass,
  },
}));
