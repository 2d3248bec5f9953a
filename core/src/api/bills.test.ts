import { getNextDueDate } from '../bills';
import { upcomingBillSchema } from './bills';

test('a response can hold the successor of a bill with the latest accepted due date', () => {
  const dueDate = getNextDueDate('2099-12-31', 31);
  expect(upcomingBillSchema.shape.dueDate.parse(dueDate)).toBe('2100-01-31');
});
