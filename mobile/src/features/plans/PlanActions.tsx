import { countAnswers, type PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { formatPlanText } from '@tidelane/domain/plans/planText';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { ShareTextButton } from './ShareTextButton';
import { useAnswerFormat } from './useAnswerFormat';

interface PlanActionsProps {
  taskTitle: string;
  answers: PlanAnswers;
  /** Undefined for a read-only plan. */
  onEdit?(): void;
}

/** Share and Edit, for a plan that has at least one answer. */
export function PlanActions({ taskTitle, answers, onEdit }: PlanActionsProps): ReactElement | null {
  const formatAnswers = useAnswerFormat();
  if (countAnswers(answers) === 0) return null;
  return (
    <>
      <ShareTextButton
        label="Share the plan"
        getText={() => formatPlanText(`5W2H plan: ${taskTitle}`, formatAnswers(answers))}
      />
      {onEdit && <IconButton icon={Pencil} label="Edit the plan" onPress={onEdit} />}
    </>
  );
}
