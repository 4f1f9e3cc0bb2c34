import { useTranslation } from 'react-i18next';
import { useChangeMapping, useCommitImport } from '../../api/imports.js';
import { useAssigneeOptions, useStatusOptions } from '../leads/useLeadOptions.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Screen from '../ui/Screen.js';
import SelectField from '../ui/SelectField.js';
import ColumnsCard from './ColumnsCard.js';
import FirstLeadsCard from './FirstLeadsCard.js';
import ImportSummaryCard from './ImportSummaryCard.js';
import LeftOutCard from './LeftOutCard.js';
import QuestionCard from './QuestionCard.js';
import UnknownWordsCard from './UnknownWordsCard.js';

export default function ImportPreview({ record }) {
  const { id, preview } = record;
  const { t } = useTranslation('imports');
  const { mutate: change, isPending: isChanging } = useChangeMapping(id);
  const commit = useCommitImport(id);
  const statuses = useStatusOptions();
  const people = useAssigneeOptions();
  const isUnclear = preview.questions.some((question) => question.answer === null);
  // Until the names are found every row would count as invalid, which would only alarm.
  const hasNames = !preview.questions.some((question) => question.field === 'name');
  const count = preview.counts.new;
  const readyLabel = count > 0 ? t('commit', { count }) : t('finishEmpty');
  const idleLabel = isUnclear ? t('answerFirst') : readyLabel;

  return (
    <Screen
      title={t('previewTitle')}
      refreshable={false}
      footer={
        <Button
          label={isChanging ? t('checking') : idleLabel}
          disabled={isUnclear}
          busy={isChanging || commit.isPending}
          onPress={() => commit.mutate()}
        />
      }
    >
      <ImportSummaryCard record={record} counts={hasNames && preview.counts}>
        {preview.sheets.length > 1 && (
          <SelectField
            label={t('sheet')}
            hint={t('sheetHint')}
            options={preview.sheets.map((name) => ({ value: name, label: name }))}
            value={preview.sheet}
            onChange={(sheet) => change({ sheet })}
          />
        )}
      </ImportSummaryCard>
      {preview.wordToCheck && (
        <Banner
          tone="warning"
          icon="text-outline"
          message={t('checkLetters', { word: preview.wordToCheck })}
        />
      )}
      {preview.questions.map((question) => (
        <QuestionCard
          key={question.field ?? question.kind}
          question={question}
          columns={preview.columns}
          onChange={change}
        />
      ))}
      <UnknownWordsCard
        title={t('unknownStatuses')}
        words={preview.statuses}
        options={statuses}
        onChange={(matches) => change({ statuses: matches })}
      />
      <UnknownWordsCard
        title={t('unknownOwners')}
        words={preview.owners}
        options={people}
        onChange={(owners) => change({ owners })}
      />
      <FirstLeadsCard leads={preview.rows.new} />
      {hasNames && <LeftOutCard preview={preview} />}
      <ColumnsCard preview={preview} onChange={change} />
      <SelectField
        label={t('defaultOwner')}
        options={people}
        value={preview.ownerId}
        onChange={(ownerId) => change({ ownerId })}
      />
    </Screen>
  );
}
