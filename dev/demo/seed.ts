import {
  employeeEndpoints,
  QUIZ_QUESTION_IDS,
  type QuizAnswers,
} from '@folego/core';
import { providerEndpoints } from '@folego/core/provider';
import { devEndpoints } from '../devEndpoints';
import { PROVIDER_API_KEY } from '../settings';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { DEMO_BILLS } from './bills';
import { DEMO_EMPLOYERS, type DemoEmployer } from './employers';
import { createHttpClient, type HttpClient } from './httpClient';
import { findSmsCode } from './smsCode';
import { buildDemoTimestamp } from './timeZone';

/** Creates `logins` and the employers through the server's own routes. Every step is safe to repeat. */
export async function seedDemoData(
  serverUrl: string,
  logins: TestLogin[]
): Promise<void> {
  const provider = createHttpClient(serverUrl, PROVIDER_API_KEY);
  for (const employer of DEMO_EMPLOYERS)
    await createEmployer(provider, employer);

  for (const login of logins) {
    const employee = await signInBySms(serverUrl, login);
    await employee.callEndpoint(employeeEndpoints.setCredentials, {
      body: { email: login.email, password: login.password },
    });
    if (login === TEST_LOGINS.main) await saveBillsAndQuiz(employee, login);
  }
}

async function createEmployer(
  provider: HttpClient,
  employer: DemoEmployer
): Promise<void> {
  const params = { employerId: employer.id };
  // Dated at admission, so that a repeated seed undoes no later change.
  const employments = employer.employments.map((row) => ({
    ...row,
    updatedAt: buildDemoTimestamp(row.admissionDate),
  }));
  await provider.callEndpoint(providerEndpoints.putAgreement, {
    params,
    body: employer.agreement,
  });
  await provider.callEndpoint(providerEndpoints.putEmployments, {
    params,
    body: { employments },
  });
}

async function signInBySms(
  serverUrl: string,
  { cpf, phone }: TestLogin
): Promise<HttpClient> {
  const client = createHttpClient(serverUrl);
  await client.callEndpoint(employeeEndpoints.requestSmsCode, {
    body: { cpf, phone },
  });
  const { messages } = await client.callEndpoint(
    devEndpoints.getSmsMessages,
    {}
  );
  const message = messages.findLast((message) => message.phone === phone);
  const code = message && findSmsCode(message.text);
  if (!code) throw new Error(`No sign-in code was sent to ${phone}`);

  const { accessToken } = await client.callEndpoint(
    employeeEndpoints.verifySmsCode,
    {
      body: { cpf, phone, code },
    }
  );
  return createHttpClient(serverUrl, accessToken);
}

/** Links the first employment that matches `cpf`, and returns its id. */
async function linkFirstEmployment(
  employee: HttpClient,
  cpf: string
): Promise<string> {
  const { employments } = await employee.callEndpoint(
    employeeEndpoints.matchEmployments,
    {
      body: { cpf },
    }
  );
  const employmentId = employments[0]?.id;
  if (!employmentId) throw new Error(`No employment matches CPF ${cpf}`);
  await employee.callEndpoint(employeeEndpoints.linkEmployment, {
    body: { employmentId },
  });
  return employmentId;
}

async function saveBillsAndQuiz(
  employee: HttpClient,
  { cpf }: TestLogin
): Promise<void> {
  await linkFirstEmployment(employee, cpf);
  for (const body of DEMO_BILLS) {
    await employee.callEndpoint(employeeEndpoints.createBill, { body });
  }
  const answers = Object.fromEntries(
    QUIZ_QUESTION_IDS.map((id) => [id, 'indebted'])
  ) as QuizAnswers;
  await employee.callEndpoint(employeeEndpoints.submitQuiz, {
    body: { answers },
  });
}
