import { mayDeleteLead } from '@punchline/rules/leads';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDuplicates } from '../../api/leads.js';
import { useSession } from '../../store/SessionContext.js';
import LeadRemindersCard from '../reminders/LeadRemindersCard.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import DeleteLeadRow from './DeleteLeadRow.js';
import DuplicateBanner from './DuplicateBanner.js';
import LeadDetailsCard from './LeadDetailsCard.js';
import LeadHeroCard from './LeadHeroCard.js';
import MergeSheet from './MergeSheet.js';
import StatusAndOwner from './StatusAndOwner.js';
import TimelineCard from './TimelineCard.js';

export default function LeadCards({ lead }) {
  const { t } = useTranslation('leads');
  const { user } = useSession();
  const duplicates = useDuplicates({ phone: lead.phone, email: lead.email, exceptId: lead.id });
  const [isMerging, setMerging] = useState(false);
  const mayDelete = mayDeleteLead(user, lead) && !lead.hasQueuedChanges;
  const mayMerge = mayDelete && duplicates.some((other) => mayDeleteLead(user, other));
  const merge = () => setMerging(true);
  return (
    <>
      <LeadHeroCard lead={lead} />
      <DuplicateBanner
        duplicate={duplicates[0]}
        action={mayMerge ? { label: t('merge.review'), onPress: merge } : undefined}
      />
      <StatusAndOwner lead={lead} />
      {!lead.isUnsent && <LeadRemindersCard lead={lead} />}
      <LeadDetailsCard lead={lead} />
      <TimelineCard lead={lead} />
      {mayDelete && (
        <ListCard>
          <ListRow icon="git-merge-outline" title={t('merge.title')} onPress={merge} />
          <DeleteLeadRow lead={lead} />
        </ListCard>
      )}
      {isMerging && (
        <MergeSheet lead={lead} duplicates={duplicates} onClose={() => setMerging(false)} />
      )}
    </>
  );
}
