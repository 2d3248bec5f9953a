import { useRoute } from '@react-navigation/native';

/** Returns the mutation key of the calling screen's submission. */
export function useSubmissionKey() {
  return ['submitWithdrawal', useRoute().key];
}
