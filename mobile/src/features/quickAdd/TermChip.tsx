import type { Term } from '@tidelane/domain/quickAdd/vocabulary';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { useUserLookup } from '../../store/useUserLookup';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

interface TermChipProps {
  term: Term;
  isRemovable?: boolean;
  onPress(): void;
}

/** The chip of an assignee, a label or a priority. */
export function TermChip({ term, ...chipProps }: TermChipProps): ReactElement | null {
  const getUser = useUserLookup();
  const labelsById = useDocuments(tables => tables.labels);

  switch (term.kind) {
    case 'assignee': {
      const user = getUser(term.id);
      if (chipProps.isRemovable) return <Chip {...chipProps} label={user.name} icon={User} />;
      return <Chip {...chipProps} label={user.name} leading={<Avatar {...user} size={20} />} />;
    }
    case 'label': {
      const label = labelsById.get(term.id);
      return label ? <Chip {...chipProps} label={label.name} color={label.color} /> : null;
    }
    case 'priority': {
      const { label, icon } = PRIORITY_STYLES[term.id];
      return <Chip {...chipProps} label={label} icon={icon} />;
    }
  }
}
