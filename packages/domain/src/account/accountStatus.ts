export const ACCOUNT_STATUS_CALLABLE = 'getAccountStatus';

export interface AccountStatus {
  is_deleted: boolean;
}
