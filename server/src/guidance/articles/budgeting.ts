import type { ArticleSource } from './articleSource';

export const budgetingArticles: ArticleSource[] = [
  {
    id: 'monthly-budget',
    title: 'Organize o mês em 15 minutos',
    summary: 'Descubra quanto dá para gastar por semana, sem planilha.',
    profileTags: ['unknown', 'balanced'],
    body: `Você só precisa do holerite, do extrato do banco e de um papel.

## Três números

1. **Quanto entra.** Use o salário líquido, já com os descontos. Deixe de fora hora extra e comissão que ainda não são certas.
2. **Quanto já tem dono.** Some aluguel, luz, água, internet, parcelas e o que você quer guardar.
3. **Quanto fica livre.** É o primeiro número menos o segundo.

## Divida por semana

Se entram R$ 2.400,00 e R$ 1.500,00 já têm dono, ficam R$ 900,00 para mercado, condução e lazer. Em um mês de 30 dias, são R$ 30,00 por dia, ou **R$ 210,00 por semana**.

Esse é o único número que você precisa lembrar. Gastou mais em uma semana? Compense na seguinte, antes de virar um buraco no fim do mês.

## Para dar certo

- Escolha um dia da semana para olhar o extrato.
- Conte a compra no cartão como gasto do dia em que comprou.
- Deixe um pouco para o lazer. Plano apertado demais não dura.`,
  },
  {
    id: 'lowering-fixed-bills',
    title: 'Cinco jeitos de aliviar as contas fixas',
    summary: 'Você resolve uma vez e economiza todo mês.',
    profileTags: ['balanced', 'indebted'],
    body: `Cortar o cafezinho exige esforço todo dia. Já uma conta fixa você reduz uma vez só: R$ 30,00 a menos por mês são **R$ 360,00 por ano**.

## Por onde começar

1. **Tarifa do banco.** Quem tem conta-corrente pode trocar o pacote pago pelos serviços essenciais, que são gratuitos e incluem cartão de débito e alguns saques por mês.
2. **Celular e internet.** Veja quanto você usa de verdade e peça um plano menor. Antes, pergunte se há multa de fidelidade.
3. **Assinaturas.** Procure na fatura aplicativos, seguros e clubes que você não usa mais, e cancele.
4. **Luz e água.** Famílias de baixa renda inscritas no Cadastro Único podem ter direito à tarifa social. Pergunte no CRAS ou à empresa que manda a conta.
5. **Vencimentos.** Peça para as contas vencerem logo depois do seu pagamento. Assim você deixa de pagar multa e juros por poucos dias de atraso.

Escolha um item para resolver nesta semana e decida já para onde vai a economia: uma dívida ou a sua reserva.`,
  },
  {
    id: 'instalment-purchases',
    title: 'Parcelar ou pagar à vista?',
    summary: 'Muitas parcelas pequenas viram uma conta grande.',
    profileTags: ['balanced'],
    body: `R$ 60,00 do tênis, R$ 120,00 do celular e R$ 90,00 do sofá. Cada parcela cabia no bolso, mas juntas levam **R$ 270,00** antes de o mês começar.

## Três perguntas antes de parcelar

1. **Quanto eu já pago em parcelas?** Olhe as próximas faturas no aplicativo do cartão e some os carnês.
2. **Tem desconto à vista?** Se o produto sai por R$ 900,00 no Pix ou em 10 vezes de R$ 100,00, o parcelado “sem juros” custa R$ 100,00 a mais.
3. **A compra dura mais que as parcelas?** Uma geladeira, sim. O mercado do mês, não: logo vem outra compra, e a parcela continua lá.

## Se puder esperar

Guarde o valor da parcela por alguns meses e compre à vista, pedindo desconto. Você ainda descobre, sem risco, se ela cabia mesmo no seu mês.

## Se não puder

Escolha o menor prazo que você consegue pagar com folga, e termine um parcelamento antes de começar outro.`,
  },
];
