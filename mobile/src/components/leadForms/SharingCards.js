import { leadFormLink } from '@punchline/rules/schemas/leadForms';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../store/ServicesContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';

export default function SharingCards({ webForm }) {
  const styles = useStyles();
  const { t } = useTranslation('leadForms');
  const { shareText } = useServices();
  const openUrl = useOpenUrl();
  const { serverUrl } = useSession();
  const link = webForm.link ?? leadFormLink(serverUrl, webForm.key);
  const embedCode = `<iframe src="${link}?embed=1" title="${t('embed.frameTitle')}" width="100%" height="720" style="border:0"></iframe>`;
  return (
    <>
      <Card>
        <Text variant="heading">{t('link.title')}</Text>
        <Text selectable variant="caption" style={styles.code}>
          {link}
        </Text>
        <Row align="stretch">
          <Button grow variant="soft" label={t('link.open')} onPress={() => openUrl(link)} />
          <Button grow label={t('link.share')} onPress={() => shareText(link)} />
        </Row>
      </Card>
      <Card>
        <Text variant="heading">{t('embed.title')}</Text>
        <Text variant="caption" color="muted">
          {t('embed.help')}
        </Text>
        <Text selectable variant="caption" style={styles.code}>
          {embedCode}
        </Text>
        <Button
          variant="soft"
          icon="code-slash"
          label={t('embed.share')}
          onPress={() => shareText(embedCode)}
        />
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  code: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.sunken },
}));
