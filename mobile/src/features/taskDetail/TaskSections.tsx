import { spacing } from '@tidelane/theme';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { ActivitySection } from '../activity/ActivitySection';
import { AttachmentsSection } from '../attachments/AttachmentsSection';
import { CommentsSection } from '../comments/CommentsSection';
import { PlanSection } from '../plans/PlanSection';
import { SubtasksSection } from '../subtasks/SubtasksSection';
import type { TaskSectionProps } from '../tasks/taskProps';
import { TimeSection } from '../time/TimeSection';

const SECTIONS = {
  Subtasks: SubtasksSection,
  Attachments: AttachmentsSection,
  '5W2H': PlanSection,
  Time: TimeSection,
  Comments: CommentsSection,
  Activity: ActivitySection,
} satisfies Record<string, ComponentType<TaskSectionProps>>;

type SectionName = keyof typeof SECTIONS;

const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

interface TaskSectionsProps extends TaskSectionProps {
  startsAtComments: boolean;
  /** Asks the parent's scroll view to scroll to the offset `y`. */
  onScrollRequest(y: number): void;
}

/** The section chips and the selected section. Only that section is mounted and listening. */
export function TaskSections({
  startsAtComments,
  onScrollRequest,
  ...props
}: TaskSectionsProps): ReactElement {
  const [selectedName, setSelectedName] = useState<SectionName>(
    startsAtComments ? 'Comments' : 'Subtasks',
  );
  const isScrollPending = useRef(startsAtComments);
  const Section = SECTIONS[selectedName];

  function scrollIntoViewOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (isScrollPending.current) onScrollRequest(nativeEvent.layout.y);
    isScrollPending.current = false;
  }

  return (
    <View onLayout={scrollIntoViewOnce} style={styles.container}>
      <ChipRow layout="scroll" role="tablist" label="Task sections" startsAtEnd={startsAtComments}>
        {SECTION_NAMES.map(name => (
          <Chip
            key={name}
            role="tab"
            label={name}
            isSelected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ChipRow>
      <View style={styles.section}>
        <Section {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // The minimum height limits how far the chips jump when a shorter section is chosen.
  section: { gap: spacing.sm, minHeight: 320 },
});
