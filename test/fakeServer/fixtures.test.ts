import { employeeEndpoints } from '@folego/core';
import { DEMO_BILLS } from '../../dev/demo/bills';
import { createFixtures } from './fixtures';

const ID = '00000000-0000-4000-8000-000000000009';
const REQUEST = {
  params: { id: ID },
  headers: { 'idempotency-key': ID },
  body: DEMO_BILLS[0],
};

test.each(
  Object.entries(employeeEndpoints).filter(([, { response }]) => response)
)('the %s fixture satisfies its response schema', (name, endpoint) => {
  const fixture = createFixtures()[name];
  const body = typeof fixture === 'function' ? fixture(REQUEST) : fixture;
  expect(endpoint.response.safeParse(body).error).toBeUndefined();
});
