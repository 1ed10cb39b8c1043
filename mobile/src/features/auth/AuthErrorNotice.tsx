import type { ReactElement } from 'react';
import { InlineNotice } from '../../ui/InlineNotice';
import { getAuthErrorMessage } from './authErrors';

interface AuthErrorNoticeProps {
  error: Error | null;
}

/** The inline message for a failed authentication request. */
export function AuthErrorNotice({ error }: AuthErrorNoticeProps): ReactElement | null {
  return error && <InlineNotice tone="danger" message={getAuthErrorMessage(error)} />;
}
