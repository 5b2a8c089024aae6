import type {Call, Nothing} from '../api/call';

export interface AccountCalls {
  deleteAccountData: Call<Nothing, Nothing>;
}
