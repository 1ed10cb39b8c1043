export interface DemoLogin {
  email: string;
  password: string;
  role: string;
}

export const DEMO_LOGINS: DemoLogin[] = [
  { email: 'admin@tidelane.test', password: 'tidelane-demo', role: 'admin' },
];
