import { previewSample } from '../../../test/importSamples';

const { columns, tasks, labels, notes } = previewSample('trello.json');
const [poster] = tasks;

test('open lists become columns, in order', () => {
  expect(columns).toMatchObject([
    { name: 'Ideas', is_done: false },
    { name: 'Done', is_done: true },
  ]);
});

test('cards keep their list and order', () => {
  expect(tasks.filter(task => !task.archived).map(task => [task.title, task.column_index])).toEqual(
    [
      ['Poster', 0],
      ['Teaser video', 0],
      ['Brief', 1],
    ],
  );
});

test('archived cards and the cards of archived lists are archived', () => {
  expect(tasks.filter(task => task.archived)).toMatchObject([
    { title: 'Flyer' },
    { title: 'Radio spot', description: 'Archived list: Last year' },
  ]);
});

test('a card keeps its dates and members', () => {
  expect(poster).toMatchObject({
    start_date: '2027-05-03',
    due_date: '2027-05-10',
    assignee_ids: ['ana'],
  });
});

test('a label without a name is named after its color', () => {
  expect(poster.label_names).toEqual(['Design', 'Dark green', 'Client', 'Print', 'Unnamed label']);
});

test('a label with no color or an unknown one gets a palette color', () => {
  expect(labels.map(label => label.color)).toEqual([
    '#8B5CF6',
    '#22C55E',
    '#64748B',
    '#8B5CF6',
    '#64748B',
  ]);
});

test('a checklist becomes a subtask with items', () => {
  expect(poster.subtasks).toEqual([
    {
      title: 'Proofs',
      done: false,
      items: [
        { text: 'First proof', done: true },
        { text: 'Second proof', done: false },
      ],
    },
  ]);
});

test('comments name their authors, oldest first', () => {
  expect(poster.comments.map(comment => comment.body)).toEqual([
    'Ana Lima: Ready to check',
    'Rui Melo: Approved',
  ]);
});

test('attachments become links in the description', () => {
  expect(poster.description).toBe('A2 and A3\n\nSketch: https://example.com/sketch.png');
});

test('notes the comments that Trello left out', () => {
  expect(notes).toEqual([
    { location: 'Card “Poster”', message: expect.stringContaining('1 comment') },
  ]);
});
