import { QUIZ_QUESTION_IDS } from '@folego/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { guidance } from '../../app/src/locales/pt-BR/guidance';
import { createAccount } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressLink } from './accountSteps';
import {
  expectText,
  launchAsNewEmployee,
  openTab,
  pressButton,
} from './advanceSteps';

const FIRST_ARTICLE = /Organize o mês em 15 minutos/;
const server = setUpTestServer();

async function launchGuidance() {
  const { app, employee } = await launchAsNewEmployee(server);
  await openTab('Dicas');
  await screen.findByText('Como anda o seu dinheiro?');
  return { app, employee };
}

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Selects the option of `profile` in every question, and stops before submitting. */
async function answerQuestions(profile) {
  for (const [index, id] of QUIZ_QUESTION_IDS.entries()) {
    if (index > 0) await pressButton('Continuar');
    await screen.findByText(`Pergunta ${index + 1} de 8`);
    await selectOption(guidance.quiz.questions[id][profile]);
  }
}

async function completeQuiz(profile) {
  await answerQuestions(profile);
  await pressButton('Ver meu perfil');
  await pressButton('Ver minhas dicas');
}

/** FlashList recycles cells, so their `index` prop gives the visual order and the tree does not. */
function listArticleTitles() {
  const titles = [];
  for (const card of screen.getAllByRole('button', { name: /de leitura/ })) {
    let cell = card;
    while (cell.props.index === undefined) cell = cell.parent;
    titles[cell.props.index] = card.findAllByType('Text')[0].props.children;
  }
  return titles.filter(Boolean);
}

async function expectStoredReads({ http }, expectedIds) {
  await waitFor(async () => {
    const { articles } = (await http.get('/articles')).body;
    expect(articles.filter(({ readAt }) => readAt).map(({ id }) => id)).toEqual(
      expectedIds
    );
  });
}

test('acceptance check 10: Guidance tailoring shows articles tagged indebted first', async () => {
  await launchGuidance();
  await pressButton('Responder agora');

  await completeQuiz('indebted');

  await expectText('Para você');
  expect(listArticleTitles().slice(0, 7)).toEqual([
    'Qual dívida pagar primeiro',
    'Como sair do rotativo do cartão',
    'Negocie um acordo que caiba no bolso',
    'Antes de pegar um empréstimo',
    'Cinco jeitos de aliviar as contas fixas',
    'Quanto custa antecipar todo mês',
    'Organize o mês em 15 minutos',
  ]);
});

describe('quiz', () => {
  test('an account with no partner employer gets its profile', async () => {
    const { tokens } = await createAccount(server);
    await renderApp(server, { tokens });
    await pressButton('Ver as dicas');
    await pressButton('Responder agora');

    await completeQuiz('saver');

    await expectText('Guardando dinheiro');
  });

  test("the result changes Home's card", async () => {
    await launchGuidance();
    await pressButton('Responder agora');
    await completeQuiz('indebted');

    await openTab('Início');

    await expectText('Qual dívida pagar primeiro');
  });

  test('an unanswered question disables Continuar', async () => {
    await launchGuidance();
    await pressButton('Responder agora');
    expect(
      await screen.findByRole('button', { name: 'Continuar' })
    ).toBeDisabled();
  });

  test('returning to the previous question shows its answer', async () => {
    await launchGuidance();
    await pressButton('Responder agora');
    await selectOption('Fecha no zero a zero');
    await pressButton('Continuar');

    await pressLink('Pergunta anterior');

    expect(
      screen.getByRole('radio', { name: 'Fecha no zero a zero' })
    ).toBeChecked();
  });

  test('the next question is announced to screen readers', async () => {
    await launchGuidance();
    await pressButton('Responder agora');
    await selectOption('Fecha no zero a zero');

    await pressButton('Continuar');

    await waitFor(() =>
      expect(
        AccessibilityInfo.announceForAccessibility
      ).toHaveBeenLastCalledWith(
        'Pergunta 2 de 8. Você sabe para onde vai o seu salário?'
      )
    );
  });

  test('a failed submission can be repeated with the same answers', async () => {
    const { app } = await launchGuidance();
    await pressButton('Responder agora');
    await answerQuestions('balanced');
    app.network.dropNextRequest('submitQuiz');
    await pressButton('Ver meu perfil');
    await screen.findByText(/Não foi possível conectar/);

    await pressButton('Ver meu perfil');

    await expectText('Equilibrando as contas');
  });
});

describe('articles', () => {
  test("after Home's article is read, its card names the next unread one", async () => {
    const { app, employee } = await launchAsNewEmployee(server);
    await pressButton(FIRST_ARTICLE);
    await screen.findByRole('heading', { name: 'Três números' });
    await expectStoredReads(employee, ['monthly-budget']);

    await app.restartApp();

    await expectText('Monte sua reserva de emergência');
  });

  test('an opened article is shown as read after a restart', async () => {
    const { app, employee } = await launchGuidance();
    await pressButton(FIRST_ARTICLE);
    await expectStoredReads(employee, ['monthly-budget']);

    await app.restartApp();
    await openTab('Dicas');

    expect(
      await screen.findByRole('button', { name: /Lida/ })
    ).toHaveTextContent(FIRST_ARTICLE);
  });

  test('the suggested article opens and is marked as read', async () => {
    const { employee } = await launchGuidance();
    await pressButton(FIRST_ARTICLE);

    await pressButton(/Monte sua reserva de emergência/);

    await expectText('Uma meta de cada vez');
    await expectStoredReads(employee, ['monthly-budget', 'emergency-fund']);
  });

  test('offline after a restart, an article opens', async () => {
    const { app } = await launchGuidance();
    await app.waitForPersistedQuery('articles');
    await app.setOnline(false);
    await app.restartApp();
    await openTab('Dicas');
    await pressButton(FIRST_ARTICLE);
    await expectText('Três números');
  });
});

describe('an article read offline before a restart', () => {
  let app;
  let employee;

  beforeEach(async () => {
    ({ app, employee } = await launchGuidance());
    await app.setOnline(false);
    await pressButton(FIRST_ARTICLE);
    await waitFor(() =>
      expect(app.storage.get('queryCache')).toContain('"readAt":"')
    );
    await app.terminateApp();
  });

  test('is sent at a launch with a connection', async () => {
    await app.setOnline(true);
    await app.restartApp();
    await expectStoredReads(employee, ['monthly-budget']);
  });

  test('is sent on reconnection', async () => {
    await app.restartApp();
    await screen.findByText('Olá, Ana');
    await app.setOnline(true);
    await expectStoredReads(employee, ['monthly-budget']);
  });

  test('stays read when the feed is refetched and the read cannot be sent', async () => {
    app.network.dropNextRequest('markArticleRead');
    app.network.dropNextRequest('markArticleRead');
    await app.restartApp();
    await openTab('Dicas');
    await app.setOnline(true);
    await waitFor(() =>
      expect(app.network.getRequests('markArticleRead')).toHaveLength(2)
    );

    expect(screen.getByRole('button', { name: /Lida/ })).toHaveTextContent(
      FIRST_ARTICLE
    );
  });
});
