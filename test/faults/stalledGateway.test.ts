import { setUpProductionEnvironment } from '../access/productionEnvironment';
import { createSalesperson } from '../access/realDateFactories';
import { requireSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';

const environment = setUpProductionEnvironment();

test('a gateway response that stalls in its body times out', async () => {
  environment.gateways.payment.chooseBehavior = () => ({
    delivery: 'stalledBody',
  });
  const server = await environment.startServer();
  const employee = await createSalesperson(server);

  await requireSuccess(employee.requestAdvance({ type: 'commission' }));
  await waitUntil(() => server.output.includes('Payment outcome is unknown'));

  expect(server.output).toContain('"name":"TimeoutError"');
});
