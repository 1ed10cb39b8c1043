import { spacing } from '@tidelane/theme';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** The section chips and the selected section. Only that section is mounted and listening. */
export function TaskSections(props: TaskSectionProps): ReactElement {
  const [selectedName, setSelectedName] = useState<SectionName>('Subtasks');
  const Section = SECTIONS[selectedName];
  return (
    <>
      <ChipRow layout="scroll" role="tablist" label="Task sections">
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
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum height limits how far the chips jump when a shorter section is chosen.
  section: { gap: spacing.sm, minHeight: 320 },
});
