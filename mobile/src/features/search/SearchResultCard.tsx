import type { Task } from '@tidelane/domain/model/task';
import { containsAnyTerm, findExcerpt } from '@tidelane/domain/search/highlights';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDocuments } from '../../store/useDocuments';
import { Card } from '../../ui/Card';
import { ColorDot } from '../../ui/ColorDot';
import { createStyles } from '../../ui/createStyles';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Deadline } from '../tasks/Deadline';
import { MemberAvatars } from '../tasks/MemberAvatars';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { HighlightedText } from './HighlightedText';

const MAX_LABEL_COUNT = 3;

interface SearchResultCardProps {
  task: Task;
  terms: string[];
  onOpen(task: Task): void;
}

/** A found task: where it is, and the title, description excerpt and labels that match. */
export const SearchResultCard = memo(function SearchResultCard({
  task,
  terms,
  onOpen,
}: SearchResultCardProps): ReactElement {
  const styles = useStyles();
  const project = useDocuments(tables => tables.projects.get(task.project_id));
  const column = useDocuments(tables => tables.columns.get(task.column_id));
  const labelsById = useDocuments(tables => tables.labels);
  const excerpt = findExcerpt(task.description, terms);
  const matchingLabels = compact(task.label_ids.map(id => labelsById.get(id)))
    .filter(label => containsAnyTerm(label.name, terms))
    .slice(0, MAX_LABEL_COUNT);

  return (
    <Card testID="search-result" padding="none" onPress={() => onOpen(task)} style={styles.card}>
      <HighlightedText text={task.title} terms={terms} variant="bodyStrong" numberOfLines={3} />
      {excerpt !== null && (
        <HighlightedText
          text={excerpt}
          terms={terms}
          variant="caption"
          color="muted"
          numberOfLines={2}
        />
      )}
      <View style={styles.row}>
        {project && <ColorDot color={project.color} />}
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.location}>
          {compact([project?.name, column?.name]).join(' · ')}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={[styles.row, styles.facts]}>
          {isOpen(task) ? (
            <Pill {...PRIORITY_STYLES[task.priority]} />
          ) : (
            <Pill label="Done" tone="success" icon={Check} />
          )}
          {matchingLabels.map(label => (
            <Pill key={label.id} label={label.name} color={label.color} />
          ))}
          <Deadline task={task} />
        </View>
        <MemberAvatars userIds={task.assignee_ids} />
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  location: { flex: 1 },
  facts: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
}));
