import type { ArticleSource } from './articleSource';

export const savingArticles: ArticleSource[] = [
  {
    id: 'emergency-fund',
    title: 'Monte sua reserva de emergência',
    summary: 'Um pouco por mês para o imprevisto não virar dívida.',
    profileTags: ['unknown', 'balanced', 'saver'],
    body: `O dente dói, a moto quebra, o chuveiro queima. A reserva é o dinheiro que resolve isso **sem juros e sem tarifa**.

## Uma meta de cada vez

1. Primeiro, o valor de um conserto pequeno, como R$ 300,00.
2. Depois, um mês dos seus gastos básicos.
3. Com o tempo, de três a seis meses desses gastos.

Guardando R$ 50,00 por mês, você chega à primeira meta em seis meses. Se só der R$ 10,00, comece com R$ 10,00.

## Guarde no dia do pagamento

Esperar sobrar raramente funciona. Agende uma transferência para o dia em que o salário cai, e deixe esse dinheiro separado da conta do dia a dia.

Se você está no rotativo ou no cheque especial, quite essa dívida primeiro. Os juros dela são muito maiores que o rendimento da reserva.

## Quando usar

Quando o gasto for necessário, urgente e inesperado. Promoção não conta. Precisou usar? Tudo bem, ela existe para isso. Volte a guardar no mês seguinte.`,
  },
  {
    id: 'where-to-keep-savings',
    title: 'Onde deixar o dinheiro guardado',
    summary: 'Poupança, CDB e Tesouro Selic, sem complicação.',
    profileTags: ['saver'],
    body: `Dinheiro parado perde valor, porque os preços sobem. Para a reserva, procure **baixo risco e saque rápido**. O rendimento vem depois.

## Três opções comuns

- **Poupança.** É simples e você saca quando quiser, mas costuma render menos. O rendimento entra uma vez por mês: quem tira antes da data perde o daquele mês.
- **CDB com liquidez diária.** Você empresta ao banco e pode resgatar em qualquer dia útil. Compare pelo percentual do CDI, uma taxa de referência: quanto maior, mais rende.
- **Tesouro Selic.** Você empresta ao governo federal, pelo Tesouro Direto. Ele acompanha a taxa básica de juros.

No CDB e no Tesouro há imposto, mas só sobre o rendimento.

## Antes de aplicar

Poupança e CDB têm a proteção do **Fundo Garantidor de Créditos**, até um limite, se o banco quebrar. Confira também as taxas, o horário de resgate e se a instituição é autorizada pelo Banco Central.

Ações e criptomoedas podem cair bem na hora em que você precisa. E aposta não é investimento.`,
  },
  {
    id: 'savings-goals',
    title: 'Transforme um sonho em meta',
    summary: 'Com preço e data, fica claro quanto guardar por mês.',
    profileTags: ['saver'],
    body: `“Quero fazer um curso” é um desejo. “Vou juntar R$ 1.800,00 em um ano” é um plano: são **R$ 150,00 por mês**.

## Monte o seu

1. **Pesquise o preço completo.** Um curso tem material e condução. Uma moto tem documento, capacete e manutenção.
2. **Escolha a data** e divida o preço pelos meses que faltam.
3. **Veja se cabe.** Se R$ 150,00 pesam, R$ 100,00 por mês chegam ao mesmo valor em um ano e meio.
4. **Separe da reserva.** Assim, realizar o sonho não deixa você sem proteção.

## Para não desistir

Programe a transferência para o dia do pagamento e conte o plano a quem mora com você. Quando entrar uma comissão, hora extra ou aumento, guarde uma parte antes de se acostumar com o dinheiro a mais.

A cada seis meses, confira o preço de novo e ajuste a conta. Falhou um mês? Mude a data e siga em frente.`,
  },
  {
    id: 'avoiding-scams',
    title: 'Proteja seu salário de golpes',
    summary: 'Boleto falso, falsa central e o Pix pedido com pressa.',
    profileTags: ['unknown', 'saver'],
    body: `Quase todo golpe usa a pressa. Se alguém diz que tem que ser agora, pare e confira.

## Os mais comuns

- **Falsa central.** Ligam em nome do banco e pedem senha, código ou transferência. Desligue e procure o banco pelo aplicativo.
- **Parente de número novo.** Antes de mandar dinheiro, ligue para o número antigo.
- **Boleto falso.** Pegue a segunda via só no site ou aplicativo oficial de quem cobra. Desconfie de boleto que chega por mensagem.
- **Dinheiro fácil.** Ninguém devolve um Pix em dobro, e lucro alto garantido não existe.

## O código é só seu

O código que o Fôlego manda por SMS serve apenas para você digitar no aplicativo. **Não passe para ninguém**, nem para quem diz ser do suporte ou do RH.

## Caiu em um golpe?

Avise o banco na hora. Se foi por Pix, peça a contestação pelo **Mecanismo Especial de Devolução**. A devolução não é garantida, mas agir rápido aumenta a chance. Guarde as conversas e faça um boletim de ocorrência.`,
  },
];
