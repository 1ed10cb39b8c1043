import { parseEntry } from './parseEntry';
import { createVocabulary } from './vocabulary';

const WEDNESDAY = '2027-05-12';
const vocabulary = createVocabulary(
  [
    { id: 'sam', display_name: 'Sam Lee', email: 'sam@example.com' },
    { id: 'joao', display_name: 'João Matos', email: 'joao@example.com' },
    { id: 'ana-lima', display_name: 'Ana Lima', email: 'lima@example.com' },
    { id: 'ana-berg', display_name: 'Ana Berg', email: 'berg@example.com' },
  ],
  [
    { id: 'design', name: 'Design' },
    { id: 'design-review', name: 'Design review' },
  ],
);

function parseLine(line: string, dismissedKeys: string[] = []) {
  const { title, fields } = parseEntry(line, { vocabulary, today: WEDNESDAY, dismissedKeys });
  return { title, ...fields };
}

test('sets the deadline, assignee, label and priority', () => {
  expect(parseLine('Send proposal friday @sam #design !high')).toEqual({
    title: 'Send proposal',
    start_date: null,
    due_date: '2027-05-14',
    assignee_ids: ['sam'],
    label_ids: ['design'],
    priority: 'high',
  });
});

test.each([
  'Fix issue #42',
  'Mail pat@example.com',
  'Review March report',
  'Mail sam@example.com',
  'Close the books for March',
  'Budget May 2027',
  'Plan Black Friday sale',
  'Buy sun cream',
  'Photograph the sun',
  'Type up notes from Monday',
  "Print today's menu",
  'Explain what broke yesterday',
  'Offer support 24/7',
  'Render the logo in 3D',
  'Model it as 3D',
  'Rent a van for 3 days',
  'Do it now',
  'Call Pat at 3pm',
  'Open https://example.com/friday',
  'Ship it!high',
  'Ask @nobody',
  'Friday',
])('keeps the whole title and sets nothing: %s', line => {
  expect(parseLine(line)).toEqual({ title: line });
});

test.each([
  ['today', '2027-05-12'],
  ['tomorrow', '2027-05-13'],
  ['wednesday', '2027-05-12'],
  ['mon', '2027-05-17'],
  ['on Friday', '2027-05-14'],
  ['by friday', '2027-05-14'],
  ['due next friday', '2027-05-21'],
  ['next week', '2027-05-19'],
  ['next month', '2027-06-12'],
  ['in 2 weeks', '2027-05-26'],
  ['end of month', '2027-05-31'],
  ['June 3', '2027-06-03'],
  ['3 March', '2028-03-03'],
  ['2027-07-01', '2027-07-01'],
])('reads "%s" as %s', (phrase, expected) => {
  expect(parseLine(`Call Pat ${phrase}`)).toMatchObject({ title: 'Call Pat', due_date: expected });
});

test('reads a range as the start and the deadline', () => {
  expect(parseLine('Photo shoot monday to thursday')).toEqual({
    title: 'Photo shoot',
    start_date: '2027-05-17',
    due_date: '2027-05-20',
  });
});

test('reads an explicit date inside the title', () => {
  expect(parseLine('Call Pat tomorrow about the budget')).toMatchObject({
    title: 'Call Pat about the budget',
    due_date: '2027-05-13',
  });
});

test('keeps a phrase with a time of day in the title', () => {
  expect(parseLine('Call Pat friday at 3pm')).toMatchObject({
    title: 'Call Pat friday at 3pm',
    due_date: '2027-05-14',
  });
});

test('does not join date words across another token', () => {
  expect(parseLine('Decide what is next @sam friday')).toMatchObject({
    title: 'Decide what is next',
    due_date: '2027-05-14',
  });
});

test('matches names without regard to case or accents', () => {
  expect(parseLine('@JOAO, @sam, check the proofs')).toEqual({
    title: 'check the proofs',
    assignee_ids: ['joao', 'sam'],
  });
});

test('prefers the longest name', () => {
  expect(parseLine('Posters #design review @Ana Berg')).toEqual({
    title: 'Posters',
    label_ids: ['design-review'],
    assignee_ids: ['ana-berg'],
  });
});

test('assigns nobody for a first name that two members share', () => {
  expect(parseLine('Posters @ana')).toEqual({ title: 'Posters @ana' });
});

test('uses the last of two priorities', () => {
  expect(parseLine('Posters !low !urgent')).toEqual({ title: 'Posters !low', priority: 'urgent' });
});

test('keeps a dismissed token as text and still applies the others', () => {
  expect(parseLine('Send proposal friday @Sam Lee', ['assignee/sam'])).toEqual({
    title: 'Send proposal @Sam Lee',
    start_date: null,
    due_date: '2027-05-14',
  });
});
