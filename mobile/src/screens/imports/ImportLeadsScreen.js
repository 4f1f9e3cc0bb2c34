import { IMPORT_LIMITS, MEGABYTE } from '@punchline/rules/schemas/imports';
import { useTranslation } from 'react-i18next';
import { useImports, useUploadFile } from '../../api/imports.js';
import ImportCard from '../../components/imports/ImportCard.js';
import ImportGuideCard from '../../components/imports/ImportGuideCard.js';
import Button from '../../components/ui/Button.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import Stack from '../../components/ui/Stack.js';
import { showToast } from '../../components/ui/toast.js';
import { useServices } from '../../store/ServicesContext.js';

export default function ImportLeadsScreen({ navigation }) {
  const { t } = useTranslation('imports');
  const { pickFile } = useServices();
  const imports = useImports();
  const upload = useUploadFile({
    onSuccess: ({ id }) => navigation.isFocused() && navigation.navigate('LeadImport', { id }),
  });

  async function chooseFile() {
    const refuse = (key) => showToast({ tone: 'danger', message: t(key, IMPORT_LIMITS) });
    const file = await pickFile().catch(() => refuse('notOpened'));
    if (file?.size > IMPORT_LIMITS.megabytes * MEGABYTE) refuse('tooLarge');
    else if (file) upload.mutate(file);
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(upload.isPending ? 'reading' : 'chooseFile')}
          busy={upload.isPending}
          onPress={chooseFile}
        />
      }
    >
      <PagedList
        query={imports}
        header={
          <Stack gap="lg">
            <ImportGuideCard />
            {imports.data?.length > 0 && <Section title={t('earlier')} />}
          </Stack>
        }
        empty={null}
        renderItem={(record) => <ImportCard record={record} />}
      />
    </Screen>
  );
}
