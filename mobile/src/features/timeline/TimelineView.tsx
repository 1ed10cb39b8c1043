import type { Task } from '@tidelane/domain/model/task';
import { useCallback, useState, type ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import type { ProjectViewProps } from '../tasks/taskProps';
import { ScheduleSheet, type ScheduleStep } from './ScheduleSheet';
import { TimelineChart } from './TimelineChart';
import { useTimelineOptions } from './timelineOptions';
import { TimelineToolbar } from './TimelineToolbar';
import { useTimelineItems } from './useTimelineItems';
import { useTimelinePeriod } from './useTimelinePeriod';

/** The Board screen's timeline: a bar per task, from its start to its deadline. */
export function TimelineView({
  projectId,
  tasks,
  isReadOnly,
  onOpenTask,
}: ProjectViewProps): ReactElement {
  const [options, changeOptions] = useTimelineOptions(projectId);
  const period = useTimelinePeriod(options.scale);
  const items = useTimelineItems(projectId, tasks, period.range, options.grouping);
  const [sheet, setSheet] = useState<{ taskId: string; step: ScheduleStep } | null>(null);
  const sheetTask = useDocuments(tables => (sheet ? tables.tasks.get(sheet.taskId) : undefined));
  const openMenu = useCallback((task: Task) => setSheet({ taskId: task.id, step: 'menu' }), []);

  return (
    <>
      <TimelineToolbar period={period} options={options} onChangeOptions={changeOptions} />
      <TimelineChart
        items={items}
        period={period}
        isReadOnly={isReadOnly}
        onPressTask={isReadOnly ? onOpenTask : openMenu}
      />
      {sheet && sheetTask && (
        <ScheduleSheet
          task={sheetTask}
          step={sheet.step}
          onChangeStep={step => setSheet({ ...sheet, step })}
          onOpenTask={onOpenTask}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
