import type { ArticleSource } from './articleSource';

export const debtArticles: ArticleSource[] = [
  {
    id: 'which-debt-to-pay-first',
    title: 'Qual dívida pagar primeiro',
    summary: 'Quando não dá para pagar tudo, a ordem faz diferença.',
    profileTags: ['indebted'],
    body: `Quem liga mais para cobrar nem sempre é quem deve receber primeiro. Comece anotando cada dívida: para quem você deve, quanto falta e quais são os juros por mês.

Depois, separe o dinheiro da comida, dos remédios e da condução. É com o que sobra que você vai pagar.

## Siga esta ordem

1. **O que mantém a casa de pé:** aluguel, luz e água. Pensão alimentícia também vem na frente, porque o atraso pode levar à prisão.
2. **O que pode fazer você perder um bem:** o financiamento da casa, do carro ou da moto.
3. **O que cresce mais rápido:** em geral, o rotativo do cartão e o cheque especial.
4. **O resto:** carnês e empréstimos com juros menores.

## Uma de cada vez

Mantenha as parcelas combinadas e coloque qualquer sobra na dívida de juros mais altos. Quando ela acabar, passe esse valor para a próxima.

## Não sabe quanto deve?

O **Registrato**, no site do Banco Central, mostra de graça os empréstimos e financiamentos no seu CPF. Você entra com a sua conta gov.br.`,
  },
  {
    id: 'leaving-revolving-credit',
    title: 'Como sair do rotativo do cartão',
    summary: 'Pagar só o mínimo é um dos jeitos mais caros de dever.',
    profileTags: ['indebted'],
    body: `Quando você paga só uma parte da fatura, o resto vira um empréstimo automático: o **rotativo**. Os juros dele estão entre os mais altos que existem.

Em um exemplo com juros de 15% ao mês, R$ 1.000,00 viram **R$ 1.150,00** na fatura seguinte, sem nenhuma compra nova.

## O que fazer agora

1. **Dê um tempo no cartão.** Tire também o número dele dos aplicativos de compra e de entrega.
2. **Pague o máximo que puder** até o vencimento. Os juros correm sobre o que ficar faltando.
3. **Compare as saídas.** Veja quanto custa, no total, parcelar a fatura e quanto custa um empréstimo para quitá-la.
4. **Escolha uma parcela que caiba** até em um mês ruim.

## Fique de olho

O rotativo só pode durar até a fatura seguinte. Depois disso, o banco pode parcelar o saldo, também com juros. Leia a fatura para ver se isso aconteceu.

O cheque especial pede o mesmo cuidado: o limite aparece junto do saldo, mas **não é dinheiro seu**.`,
  },
  {
    id: 'negotiating-a-debt',
    title: 'Negocie um acordo que caiba no bolso',
    summary: 'O que perguntar, o que guardar e onde pedir ajuda de graça.',
    profileTags: ['indebted'],
    body: `Quem cobra prefere receber uma parte a não receber nada. Por isso, quase sempre dá para conversar.

## Antes de ligar

Calcule quanto você consegue pagar por mês **sem atrasar as contas de casa**. Não aceite parcela maior: se o acordo for quebrado, você pode perder o desconto.

## Na conversa

- Procure a empresa pelo aplicativo, site ou telefone oficial.
- Pergunte o valor à vista e o total parcelado.
- Faça a sua proposta. Você não precisa decidir na hora.
- Peça o acordo por escrito antes de pagar, e guarde os comprovantes.

Com a dívida quitada, a empresa tem **cinco dias úteis** para pedir a retirada do seu nome dos cadastros de devedores.

## Se não houver acordo

Você pode registrar o caso no site consumidor.gov.br ou ir ao Procon, sem pagar nada.

Se as dívidas não deixam dinheiro nem para o básico, pergunte no Procon ou na Defensoria Pública sobre a **Lei do Superendividamento**. Ela permite negociar várias dívidas de consumo em um plano só.`,
  },
  {
    id: 'comparing-loans',
    title: 'Antes de pegar um empréstimo',
    summary: 'A parcela menor pode esconder a dívida mais cara.',
    profileTags: ['indebted', 'balanced'],
    body: `Veja duas ofertas de exemplo para os mesmos R$ 1.000,00:

- 6 parcelas de R$ 200,00: você paga **R$ 1.200,00**.
- 18 parcelas de R$ 95,00: você paga **R$ 1.710,00**.

A segunda parece mais leve, mas custa R$ 510,00 a mais. Multiplique sempre a parcela pelo número de meses.

## Pergunte pelo CET

O **Custo Efetivo Total** junta juros, tarifas, impostos e seguros em um número só. O banco é obrigado a informar antes de você assinar. Peça três propostas com o mesmo valor e o mesmo prazo: a de menor CET é a mais barata.

## E o consignado?

Ele costuma ter juros menores, porque a parcela sai direto do salário. Em troca, você recebe menos todo mês, até o fim do contrato.

## Seus direitos

- Pagar antes do prazo, com desconto proporcional dos juros.
- Levar a dívida para outro banco que aceite cobrar menos.
- Recusar um seguro imposto como condição.

**Pediram um depósito para liberar o empréstimo? É golpe.**`,
  },
];
