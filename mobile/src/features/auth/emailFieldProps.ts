import type { TextFieldProps } from '../../ui/TextField';

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;
