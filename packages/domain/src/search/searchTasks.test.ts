import { buildTask } from '../../test/buildTask';
import type { Label } from '../model/label';
import type { Task } from '../model/task';
import { buildSearchIndex, parseSearchTerms, searchTasks } from './searchTasks';

const VIDEO_LABEL = { id: 'label', name: 'Vídeo' } as Label;

function findTitles(query: string, tasks: Partial<Task>[]) {
  const index = buildSearchIndex(tasks.map(buildTask), [VIDEO_LABEL]);
  return searchTasks(index, parseSearchTerms(query)).map(task => task.title);
}

test.each([
  ['acao', 'Ação'],
  ['AÇÃO', 'acao'],
  ['aunc', 'Launch'],
  ['🚀', 'Launch 🚀'],
  ['שלום', 'שלום עולם'],
  ['<b>', '<b>Bold</b>'],
  ['c++ (', 'Port to C++ (again)'],
])('"%s" finds "%s"', (query, title) => {
  expect(findTitles(query, [{ title }, { title: 'Other' }])).toEqual([title]);
});

test('each term may match the title, the description or a label', () => {
  const task = { title: 'Teaser', description: 'For the café', label_ids: [VIDEO_LABEL.id] };

  expect(findTitles('video cafe teaser', [task])).toEqual(['Teaser']);
});

test('every term must match', () => {
  expect(findTitles('teaser poster', [{ title: 'Teaser' }])).toEqual([]);
});

test('a blank query finds nothing', () => {
  expect(findTitles('  ', [{ title: 'Teaser' }])).toEqual([]);
});

test('title matches come first, and open tasks before completed ones', () => {
  const tasks = [
    { title: 'Brief', description: 'Teaser' },
    { title: 'Completed teaser', completed_at: 1 },
    { title: 'Open teaser' },
  ];

  expect(findTitles('teaser', tasks)).toEqual(['Open teaser', 'Completed teaser', 'Brief']);
});
