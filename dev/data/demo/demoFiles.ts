export interface DemoFile {
  attachmentId: string;
  taskTitle: string;
  name: string;
  mime: string;
  text: string;
}

/** The sample attachments. The seed cannot reach a device, so each fake store supplies their text. */
export const DEMO_FILES: DemoFile[] = [
  {
    attachmentId: '0d3e6a52-51c1-4f0b-9a57-6f1f0c7d0001',
    taskTitle: 'Get budget sign-off for paid ads',
    name: 'Paid ads budget.csv',
    mime: 'text/csv',
    text: 'Channel,Weeks,Budget (USD)\nSearch,4,1800\nSocial,4,2400\n',
  },
  {
    attachmentId: '0d3e6a52-51c1-4f0b-9a57-6f1f0c7d0002',
    taskTitle: 'Write launch email sequence',
    name: 'Tone of voice.txt',
    mime: 'text/plain',
    text: 'Warm and brief. One idea and one button in each email.\n',
  },
  {
    attachmentId: '0d3e6a52-51c1-4f0b-9a57-6f1f0c7d0003',
    taskTitle: 'Write launch email sequence',
    name: 'Send schedule.csv',
    mime: 'text/csv',
    text: 'Email,Day,Time\nTeaser,Monday,08:00\nLaunch day,Thursday,07:30\nLast call,Sunday,17:00\n',
  },
];

export function findDemoFile(storageKey: string): DemoFile | undefined {
  return DEMO_FILES.find(file => storageKey.endsWith(file.attachmentId));
}
