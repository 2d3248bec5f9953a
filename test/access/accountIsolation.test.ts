import {
  buildQuizAnswers,
  createEmployeeWithHistory,
} from '../support/employeeWithHistory';
import { createEmployee } from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { setUpTestServer } from '../support/testServer';
import {
  PROTECTED_EMPLOYEE_ENDPOINTS,
  sendEndpointRequest,
} from './endpointRequest';

const server = setUpTestServer();

/** For each protected route: a valid request by `owner`, and the status when another account sends it. */
function buildOwnerRequests(owner) {
  const { employmentId, openBill } = owner;
  const billParams = { id: openBill.id };
  return {
    stepUpSession: { status: 204, body: { code: '123456' } },
    getAccount: { status: 200 },
    setCredentials: {
      status: 204,
      body: { email: owner.credentials.email, password: 'another password' },
    },
    registerCpfPixKey: { status: 204 },
    setNotificationSettings: {
      status: 204,
      body: { billReminders: false, paymentUpdates: false },
    },
    deleteAccount: { status: 204 },
    matchEmployments: { status: 200, body: { cpf: owner.cpf } },
    linkEmployment: { status: 404, body: { employmentId } },
    getHome: { status: 200 },
    setAdvanceLimit: { status: 200, body: { monthlyLimitCents: 0 } },
    getCommissions: { status: 200 },
    createAdvance: {
      status: 422,
      body: {
        employmentId,
        type: 'salary',
        amountCents: 2000,
        expectedFeeCents: 500,
        destination: 'pix',
      },
    },
    getAdvance: { status: 404, params: { id: owner.advance.id } },
    getBillPayment: { status: 404, params: { id: owner.billPayment.id } },
    getActivity: { status: 200, query: { cursor: owner.billPayment.id } },
    getBills: { status: 200 },
    createBill: { status: 404, body: { ...openBill, payee: 'Outro' } },
    updateBill: {
      status: 404,
      params: billParams,
      body: { ...openBill, payee: 'Outro' },
    },
    deleteBill: { status: 404, params: billParams },
    markBillPaid: { status: 404, params: billParams },
    markBillUnpaid: { status: 404, params: billParams },
    payBill: {
      status: 404,
      params: billParams,
      body: { employmentId, expectedAmountCents: 10000 },
    },
    setPushToken: {
      status: 204,
      body: { token: 'other', timeZone: 'Europe/Lisbon' },
    },
    getAlerts: { status: 200 },
    getArticles: { status: 200 },
    markArticleRead: { status: 204, params: { id: 'monthly-budget' } },
    submitQuiz: {
      status: 200,
      body: { answers: buildQuizAnswers('indebted') },
    },
  };
}

async function createOwner(endpointName) {
  const owner = await createEmployeeWithHistory(server);
  const commission = await owner.reportCommission(80000);
  const request = buildOwnerRequests(owner)[endpointName];
  if (!request) throw new Error(`buildOwnerRequests lacks ${endpointName}`);
  const resourceIds = [
    owner.employmentId,
    ...[commission, owner.advance, owner.billPayment, owner.openBill].map(
      ({ id }) => id
    ),
  ];
  return { ...owner, request, resourceIds };
}

/** Reads all that the account can see, less the fields that follow the clock. */
function readAccountState({ http }) {
  const paths = [
    '/account',
    '/home',
    '/bills',
    '/activity',
    '/alerts',
    '/articles',
  ];
  return Promise.all(
    paths.map(async (path) => {
      const { updatedAt, serverTime, ...state } = await requireSuccess(
        http.get(path)
      );
      return state;
    })
  );
}

const sendAs = ({ tokens }, endpoint, request) =>
  sendEndpointRequest(server, endpoint, {
    ...request,
    token: tokens.accessToken,
  });

describe.each(PROTECTED_EMPLOYEE_ENDPOINTS)('%s', (name, endpoint) => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(name);
  });

  test.each([
    ['a coworker', () => ({ employer: owner.employer })],
    [
      'the same CPF with another phone',
      () => ({ employment: { cpf: owner.cpf } }),
    ],
  ])(
    "from %s neither reads nor changes the owner's data",
    async (_callerName, getCallerOptions) => {
      const caller = await createEmployee(server, getCallerOptions());
      const initialState = await readAccountState(owner);

      const response = await sendAs(caller, endpoint, owner.request);

      // An error's message can quote an id from the request.
      const { message, ...content } = response.body;
      expect(response.status).toBe(owner.request.status);
      expect(JSON.stringify(content)).not.toMatch(
        new RegExp(owner.resourceIds.join('|'))
      );
      expect(await readAccountState(owner)).toEqual(initialState);
    }
  );

  // Shows that the refusals above are due to the caller. It changes `owner`, so it runs last.
  test('from the owner succeeds', async () => {
    const response = await sendAs(owner, endpoint, owner.request);

    expect(response.status).toBe(endpoint.status);
  });
});
