import type { Priority } from '@tidelane/domain/model/task';
import type { DemoPerson } from '../demoLogins';
import type { TestProjectOptions } from '../testWorkspace';

export const DEMO_LABEL_COLORS = {
  Copy: '#8B5CF6',
  Design: '#EC4899',
  Social: '#0EA5E9',
  Client: '#F97316',
  Web: '#22C55E',
};

export const DEMO_CATEGORY_COLORS = {
  Marketing: '#04B6B1',
  Sales: '#EAB308',
  Operations: '#64748B',
};

/** `days` holds the deadline, or the start and the deadline, as offsets from today. */
export type DemoTask = [
  column: string,
  title: string,
  priority: Priority,
  assignees: DemoPerson[],
  labels: (keyof typeof DEMO_LABEL_COLORS)[],
  days: number[],
  category?: keyof typeof DEMO_CATEGORY_COLORS,
];

export interface DemoProject {
  options: TestProjectOptions;
  tasks: DemoTask[];
}

export const DEMO_DESCRIPTIONS: Record<string, string> = {
  'Write launch email sequence':
    'Three emails: teaser, launch day and last call. Keep each under 120 words.',
  'Landing page hero and pricing':
    'Lead with the cold brew. The draft is at https://example.com/harbor/spring',
  'Migrate the blog': 'Keep every old address working with a redirect.',
};

// prettier-ignore
export const MAIN_DEMO_PROJECT: DemoProject = {
  options: { columnNames: ['To Do', 'In Progress', 'Review', 'Done'] },
  tasks: [
    ['To Do', 'Get budget sign-off for paid ads', 'urgent', ['jo'], ['Client'], [-4, -2]],
    ['To Do', 'Storyboard the 15-second teaser video', 'medium', ['tomo'], ['Design', 'Social'], [1, 6]],
    ['To Do', 'Shortlist local creators', 'low', [], ['Social'], [12]],
    ['To Do', 'Press release draft', 'medium', ['rui'], ['Copy'], [2, 5], 'Marketing'],
    ['To Do', 'Order window posters', 'low', [], ['Design'], []],
    ['In Progress', 'Write launch email sequence', 'high', ['ana', 'rui'], ['Copy', 'Client'], [-6, 1], 'Marketing'],
    ['In Progress', 'Landing page hero and pricing', 'high', ['ana'], ['Design'], [-2, 0]],
    ['In Progress', 'Product photo retouching', 'medium', ['tomo', 'jo'], ['Design'], [0, 2]],
    ['Review', 'Menu board copy', 'medium', ['rui'], ['Copy'], [3]],
    ['Review', 'Loyalty card artwork', 'low', ['jo'], ['Design', 'Client'], [-1, 4]],
    ['Done', 'Kickoff workshop', 'medium', ['ana'], ['Client'], [-12], 'Sales'],
    ['Done', 'Audience research', 'high', ['jo'], [], [-11, -8], 'Marketing'],
    ['Done', 'Campaign moodboard', 'medium', ['tomo'], ['Design'], [-6]],
    ['Done', 'Book the photographer', 'low', ['rui'], [], [-5], 'Operations'],
  ],
};

// prettier-ignore
export const OTHER_DEMO_PROJECTS: DemoProject[] = [
  {
    options: { name: 'Website rebuild', client_name: 'Fern Dental', color: '#6366F1' },
    tasks: [
      ['To Do', 'Send the invoice summary', 'urgent', ['ana'], ['Client'], [-2], 'Operations'],
      ['To Do', 'Booking form copy', 'low', ['ana'], ['Copy'], [2]],
      ['To Do', 'Accessibility check', 'medium', [], ['Web'], [9]],
      ['In Progress', 'Migrate the blog', 'high', ['jo'], ['Web'], [-5, -1]],
      ['In Progress', 'Team page portraits', 'medium', ['jo'], ['Design'], [0, 3]],
      ['Done', 'Sitemap and wireframes', 'high', ['tomo'], ['Design', 'Web'], [-20, -14]],
      ['Done', 'Choose the hosting plan', 'low', ['jo'], ['Web'], [-13], 'Operations'],
      ['Done', 'Home page design', 'high', ['tomo'], ['Design'], [-12, -7]],
      ['Done', 'Treatment pages copy', 'medium', ['rui'], ['Copy'], [-9, -4]],
      ['Done', 'Cookie and privacy notice', 'low', ['rui'], ['Copy'], [-3]],
    ],
  },
  {
    options: { name: 'Monthly content', client_name: 'Peak Cycles', color: '#F97316' },
    tasks: [
      ['To Do', "Approve next month's post ideas", 'low', ['ana'], ['Social', 'Client'], [0]],
      ['To Do', 'Newsletter: five weekend routes', 'medium', ['rui'], ['Copy'], [4, 8], 'Marketing'],
      ['To Do', 'Renewal proposal', 'high', [], ['Client'], [15], 'Sales'],
      ['In Progress', 'Edit the workshop reel', 'medium', ['tomo', 'jo'], ['Social'], [-1, 2]],
      ['In Progress', 'Schedule the week of posts', 'high', ['jo'], ['Social'], [1, 2]],
      ['Done', 'Last month in numbers', 'medium', ['jo'], ['Client'], [-4]],
    ],
  },
];
