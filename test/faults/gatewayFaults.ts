const BEHAVIOR_BY_FAULT = {
  pending: { outcome: 'pending' },
  rejection: { outcome: 'rejected' },
  timeout: { outcome: 'pending', delivery: 'timeout' },
  timeoutAfterPayment: { outcome: 'paid', delivery: 'timeout' },
  serverError: { outcome: 'pending', delivery: 'serverError' },
  serverErrorAfterPayment: { outcome: 'paid', delivery: 'serverError' },
  disconnectAfterPayment: { outcome: 'paid', delivery: 'disconnect' },
  disconnectAfterRejection: { outcome: 'rejected', delivery: 'disconnect' },
};
export const GATEWAY_FAULTS = Object.keys(BEHAVIOR_BY_FAULT);

/** The faults that one payout meets on successive attempts. Any later attempt is answered. */
const FAULT_SEQUENCES = [
  ...GATEWAY_FAULTS.map((fault) => [fault]),
  ['serverError', 'pending', 'rejection'],
  ['disconnectAfterPayment', 'serverError', 'timeout'],
];
/** One advance in this many gets a fault sequence. */
const FAULT_INTERVAL = 3;

/** Returns the gateway's behavior for an attempt, with the name of its `fault`, if any. */
export function selectGatewayBehavior(advanceIndex, attemptIndex) {
  if (advanceIndex % FAULT_INTERVAL !== 0) return {};
  const sequenceIndex =
    (advanceIndex / FAULT_INTERVAL) % FAULT_SEQUENCES.length;
  const fault = FAULT_SEQUENCES[sequenceIndex][attemptIndex];
  return { fault, ...BEHAVIOR_BY_FAULT[fault] };
}
