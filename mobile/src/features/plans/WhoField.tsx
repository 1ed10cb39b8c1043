import { QUESTION_LABELS } from '@tidelane/domain/plans/planText';
import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { selectMembers } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useUserLookup } from '../../store/useUserLookup';
import { Avatar } from '../../ui/Avatar';
import { MIN_SEARCHABLE_COUNT } from '../../ui/SearchField';
import { Select, type SelectOption } from '../../ui/Select';
import type { PlanForm } from './usePlanForm';

const NOBODY_OPTION = { value: null, label: 'Nobody yet' };

/** Picks the member who is responsible. A former member stays listed while chosen. */
export function WhoField({ control }: Pick<PlanForm, 'control'>): ReactElement {
  const { field } = useController({ control, name: 'who_id' });
  const members = useDocuments(selectMembers);
  const getUser = useUserLookup();
  const userIds = uniq(compact([...members.map(member => member.user_id), field.value]));
  const options: SelectOption<string | null>[] = userIds.map(getUser).map(user => ({
    value: user.userId,
    label: user.name,
    leading: <Avatar {...user} size={28} />,
  }));

  return (
    <Select
      label={QUESTION_LABELS.who_id}
      placeholder="Who is responsible?"
      isSearchable={members.length >= MIN_SEARCHABLE_COUNT}
      options={field.value ? [NOBODY_OPTION, ...options] : options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
