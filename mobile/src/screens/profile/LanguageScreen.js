import { LANGUAGES } from '@punchline/rules/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListCard from '../../components/ui/ListCard.js';
import OptionRow from '../../components/ui/OptionRow.js';
import Screen from '../../components/ui/Screen.js';
import Text from '../../components/ui/Text.js';
import { useLanguage } from '../../store/LanguageContext.js';

export default function LanguageScreen() {
  const { t } = useTranslation('accounts');
  const { chosen, choose } = useLanguage();
  return (
    <Screen title={t('language.title')} refreshable={false}>
      <View role="radiogroup" aria-label={t('language.title')}>
        <ListCard>
          {[null, ...LANGUAGES].map((language) => (
            <OptionRow
              key={String(language)}
              chosen={language === chosen}
              title={
                language ? t('language.ownName', { lng: language }) : t('language.followPhone')
              }
              onPress={() => choose(language)}
            />
          ))}
        </ListCard>
      </View>
      <Text variant="caption" color="muted">
        {t('language.note')}
      </Text>
    </Screen>
  );
}
