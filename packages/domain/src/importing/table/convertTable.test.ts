import { readFileSync } from 'node:fs';
import { getSamplePath, previewContent, previewSample } from '../../../test/importSamples';
import { assignRole } from './layOutTable';

function previewDeadlines(texts, choices) {
  return previewContent(
    ['Title,Deadline', ...texts.map(text => `A,"${text}"`)].join('\n'),
    choices,
  );
}

function listDeadlines(texts, choices) {
  return previewDeadlines(texts, choices).tasks.map(task => task.due_date);
}

describe('dates', () => {
  test.each([
    ['2027-05-10', '2027-05-10'],
    ['2027-05-10 00:00:00', '2027-05-10'],
    ['2027-05-10T23:30:00Z', '2027-05-10'],
    ['25/05/2027', '2027-05-25'],
    ['5/25/27', '2027-05-25'],
    ['05.05.2027', '2027-05-05'],
    ['10/May/27 12:00 AM', '2027-05-10'],
    ['Monday, May 10th, 2027', '2027-05-10'],
    ['10 de março de 2027', '2027-03-10'],
    ['01-dic-2027', '2027-12-01'],
    ['46517', '2027-05-10'],
    ['31/02/2027', null],
    ['10 May', null],
    ['May 2027', null],
  ])('reads %s as %s', (text, day) => {
    expect(listDeadlines([text])).toEqual([day]);
  });

  test('one unambiguous date decides the order of its column', () => {
    expect(listDeadlines(['03/04/2027', '25/05/2027'])).toEqual(['2027-04-03', '2027-05-25']);
  });

  test.each([[['03/04/2027', '05/06/2027']], [['03/04/2027', '25/05/2027', '05/25/2027']]])(
    'asks about %j instead of guessing',
    texts => {
      const { tasks, ambiguousDate } = previewDeadlines(texts);
      expect(ambiguousDate.text).toBe('03/04/2027');
      expect(tasks[0].due_date).toBeNull();
    },
  );

  test.each([
    ['day-first', '2027-04-03'],
    ['month-first', '2027-03-04'],
  ])('applies the answer %s', (dateOrder, day) => {
    expect(listDeadlines(['03/04/2027'], { dateOrder })).toEqual([day]);
  });
});

test.each([
  ['R$ 1.500,00', { amount: '1500.00', currency: 'BRL' }],
  ['1500 eur', { amount: '1500.00', currency: 'EUR' }],
  ['$1,500', { amount: '1500.00', currency: 'USD' }],
  ['1.500', undefined],
  ['3 hours', undefined],
  ['-20', undefined],
])('reads the amount %s as %j', (text, money) => {
  expect(previewContent(`Title,How much\nA,"${text}"`).tasks[0].plan?.how_much).toEqual(money);
});

test('keeps a value that fits no field in the description, and notes its row', () => {
  const { tasks, notes } = previewContent('Title,Priority,Room\n\nA,Whenever,12B');
  expect(tasks[0].description).toBe('Room: 12B\nPriority: Whenever');
  expect(notes).toEqual([{ location: 'Row 3', message: expect.stringContaining('“Whenever”') }]);
});

test('reads the priority 2.0 as high', () => {
  expect(previewContent('Title,Priority\nA,2.0').tasks[0].priority).toBe('high');
});

test('notes a row that looks like a sum', () => {
  expect(previewContent('Title,Cost\nA,5\nTotal,5').notes).toMatchObject([{ location: 'Row 3' }]);
});

test('giving a column the title takes it from the guessed one', () => {
  const csv = 'Name,Job\nAna,Poster';
  const rolesByIndex = assignRole(previewContent(csv).tableColumns, 1, 'title');
  expect(previewContent(csv, { rolesByIndex }).tasks).toMatchObject([
    { title: 'Poster', description: 'Name: Ana' },
  ]);
});

test('the user decides which statuses mean done', () => {
  const isDoneByColumnKey = new Map([
    ['paid', true],
    ['done', false],
  ]);
  expect(
    previewContent('Title,Status\nA,Paid\nB,Done', { isDoneByColumnKey }).columns,
  ).toMatchObject([
    { name: 'Paid', is_done: true },
    { name: 'Done', is_done: false },
  ]);
});

test('reads a Portuguese 5W2H sheet', () => {
  const { tasks, columns } = previewContent(
    'O quê?;Por quê?;Onde?;Quando?;Quem?;Como?;Quanto (R$);Situação\nTreinar;Vendas;Loja;25/05/2027;Ana;Oficina;800,00;Concluído',
  );
  expect(columns).toMatchObject([{ name: 'Concluído', is_done: true }]);
  expect(tasks[0]).toMatchObject({
    title: 'Treinar',
    due_date: '2027-05-25',
    assignee_ids: ['ana'],
  });
  expect(tasks[0].plan).toEqual({
    what: 'Treinar',
    why: 'Vendas',
    where: 'Loja',
    when: '2027-05-25',
    who_id: 'ana',
    how: 'Oficina',
    how_much: { amount: '800.00', currency: 'BRL' },
  });
});

test('reads Spanish headers', () => {
  const csv =
    'Tarea,Descripción,Prioridad,Responsable,Categoría,Fecha límite\nCartel,Grande,Baja,Ana,Diseño,2027-05-10';
  expect(previewContent(csv).tasks).toMatchObject([
    {
      title: 'Cartel',
      description: 'Grande',
      priority: 'low',
      assignee_ids: ['ana'],
      category_name: 'Diseño',
      due_date: '2027-05-10',
    },
  ]);
});

test('reads a Jira export', () => {
  const { columns, tasks } = previewSample('jira.csv');
  expect(columns).toMatchObject([
    { name: 'In Review', is_done: false },
    { name: 'Released', is_done: true },
  ]);
  expect(tasks[0]).toMatchObject({
    title: 'Fix the checkout',
    description: 'Fails on retry\n\nIssue key: WEB-1',
    priority: 'urgent',
    category_name: 'Bug',
    label_names: ['payments', 'mobile'],
    start_date: '2027-05-03',
    due_date: '2027-05-10',
    comments: [{ body: 'Seen twice' }],
  });
});

test('reads an Asana export', () => {
  const { columns, tasks } = previewSample('asana.csv');
  expect(columns.map(column => column.name)).toEqual(['Planning', 'Done']);
  expect(tasks).toMatchObject([
    {
      title: 'Plan the launch',
      column_index: 0,
      assignee_ids: ['ana'],
      label_names: ['Launch', 'Press'],
    },
    { title: 'Choose a venue', column_index: 1, description: 'Task ID: 102\nStatus: Planning' },
  ]);
});

test('reads a Todoist export that has a title above its header', () => {
  const csv = `Weekly plan\n${readFileSync(getSamplePath('todoist.csv'))}`;
  expect(previewContent(csv).tasks).toEqual(previewSample('todoist.csv').tasks);
});

test('reads a Todoist export', () => {
  const { columns, tasks } = previewSample('todoist.csv');
  expect(columns.map(column => column.name)).toEqual(['This week']);
  expect(tasks).toMatchObject([
    {
      title: 'Send invoices',
      description: 'All clients\n\nCheck hours\nDESCRIPTION: With Rui',
      priority: 'urgent',
      assignee_ids: ['ana'],
      label_names: ['finance'],
      due_date: '2027-05-10',
      subtasks: [{ title: 'Check hours' }],
      comments: [{ body: 'Rui: Use the new template' }],
    },
    { title: 'Water the plants', priority: 'medium', frequency: 'weekly' },
  ]);
});
