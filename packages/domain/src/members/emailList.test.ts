import { emailListSchema } from './emailList';

test.each([
  ['commas', 'pat@example.com,sam@example.com'],
  ['semicolons', 'pat@example.com; sam@example.com;'],
  ['white space', ' pat@example.com \t sam@example.com\r\n'],
  ['display names', 'Pat Doe <pat@example.com>, "Roe, Sam" <sam@example.com>'],
  ['a repeated address', 'Pat@Example.com pat@example.com sam@example.com'],
])('parses a list with %s', (_title, text) => {
  expect(emailListSchema.parse(text)).toEqual(['pat@example.com', 'sam@example.com']);
});

test.each([
  [' , ', 'Enter at least one email address'],
  ['pat@example.com, sam@example', '"sam@example" is not a valid email address'],
  ['pat@example.com sam', '"sam" is not a valid email address'],
])('rejects %j', (text, expectedMessage) => {
  const { error } = emailListSchema.safeParse(text);
  expect(error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
