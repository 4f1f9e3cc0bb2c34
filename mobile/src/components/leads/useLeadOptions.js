import { LEAD_SOURCES } from '@punchline/rules/leads';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import { useStatuses } from '../../api/statuses.js';
import Avatar from '../ui/Avatar.js';
import Icon from '../ui/Icon.js';

export function useSourceOptions() {
  const { t } = useTranslation('leads');
  return LEAD_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }));
}

export const useStatusOptions = () =>
  (useStatuses().data ?? []).map(({ id, name, kind, color }) => ({
    value: id,
    label: name,
    kind,
    leading: <Icon name="ellipse" size={14} color={color} />,
  }));

export const useOwnerOptions = () =>
  (usePeople().data ?? []).map(({ id, name, active }) => ({
    value: id,
    label: name,
    active,
    leading: <Avatar name={name} size={36} />,
  }));

/** The people whom a lead can be given to. */
export const useAssigneeOptions = () => useOwnerOptions().filter(({ active }) => active);

export const useMoveOptions = () => ({
  ownerId: useAssigneeOptions(),
  statusId: useStatusOptions(),
});

export const labelIn = (options, id) => options.find(({ value }) => value === id)?.label;
