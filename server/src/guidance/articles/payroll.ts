import type { ArticleSource } from './articleSource';

export const payrollArticles: ArticleSource[] = [
  {
    id: 'cost-of-frequent-advances',
    title: 'Quanto custa antecipar todo mês',
    summary: 'A tarifa parece pequena. Faça a conta do ano antes de pedir.',
    profileTags: ['unknown', 'indebted', 'balanced'],
    body: `Antecipar não aumenta o seu salário. O que você recebe hoje **vai faltar no próximo pagamento**, e a tarifa não volta.

## Faça a conta

Imagine uma tarifa de R$ 5,00 por pedido. A da sua empresa aparece antes de você confirmar.

- Em um pedido de R$ 500,00, ela leva **1%**.
- Em um de R$ 100,00, leva **5%**.
- Em um de R$ 20,00, leva **25%**.

Com três pedidos por mês, são **R$ 180,00 por ano** só em tarifas. Um valor pequeno, pedido poucos dias antes do pagamento, pode sair mais caro que os juros do cartão ou do cheque especial pelos mesmos dias.

## Quando pode valer a pena

Quando evita um prejuízo maior que a tarifa, como ficar sem luz ou sem um remédio. Compare sempre: a multa por atrasar alguns dias uma conta pequena pode ser menor que a tarifa.

## Se virou rotina

O salário chega menor, acaba mais cedo e você antecipa de novo. Para sair desse ciclo:

1. Junte o que precisa em um pedido só.
2. A cada mês, peça um pouco menos que no anterior.
3. Se entrar um dinheiro extra, use para passar um mês sem antecipar.`,
  },
  {
    id: 'reading-the-payslip',
    title: 'Entenda o seu holerite',
    summary: 'Por que o valor que cai na conta é menor que o da carteira.',
    profileTags: ['unknown', 'balanced'],
    body: `O holerite, ou contracheque, mostra o caminho do salário **bruto**, o que está na carteira, até o **líquido**, o que cai na conta.

## O que entra

Na coluna de proventos ficam o salário, as horas extras, os adicionais e as comissões.

## O que sai

- **INSS:** a sua contribuição para a aposentadoria e outros benefícios.
- **Imposto de Renda:** só para quem ganha acima da faixa de isenção.
- **Benefícios:** a sua parte no vale-transporte, na alimentação ou no plano de saúde.
- **Adiantamentos:** o vale do meio do mês, além das antecipações e dos boletos pagos pelo Fôlego.
- **Outros:** faltas sem justificativa, consignado e pensão alimentícia.

## E o FGTS?

Ele aparece no holerite, mas **não é descontado de você**. Quem deposita é a empresa, e dá para conferir no aplicativo FGTS, da Caixa.

## Confira todo mês

Veja se as horas extras e as comissões batem com as suas anotações. Achou um desconto que não conhece? Pergunte ao RH. E faça seus planos sempre com o valor líquido.`,
  },
  {
    id: 'planning-the-thirteenth',
    title: 'Dê um destino ao seu 13º',
    summary: 'Como ele é calculado, quando chega e o que pagar primeiro.',
    profileTags: ['balanced', 'saver'],
    body: `Cada mês em que você trabalha **15 dias ou mais** vale 1/12 do 13º. Quem ganha R$ 2.400,00 e trabalhou seis meses no ano tem R$ 1.200,00, antes dos descontos.

## Quando ele chega

- A **primeira parcela** é paga até 30 de novembro.
- A **segunda** é paga até 20 de dezembro. Ela costuma ser menor, porque é dela que saem o INSS e, se houver, o Imposto de Renda.

Se você antecipou parte do 13º, esse valor é descontado das parcelas. Conte só com o que sobra.

## Uma boa ordem para usar

1. **Contas atrasadas e dívidas caras.** Com dinheiro na mão, peça desconto para quitar.
2. **Gastos do começo do ano**, como IPTU, IPVA e material escolar.
3. **Reserva de emergência**, nem que seja um pouco.
4. **Festas e presentes**, com um limite combinado em casa.

Anote essa divisão antes de o dinheiro cair. Com ele na conta e as lojas em promoção, decidir fica bem mais difícil.`,
  },
  {
    id: 'living-on-commissions',
    title: 'Quando a comissão muda todo mês',
    summary: 'Use os meses bons para atravessar os fracos.',
    profileTags: ['balanced', 'saver'],
    body: `Quem vende conhece o sobe e desce: um mês de loja cheia, outro de loja vazia. O risco é assumir parcelas pensando no melhor mês.

## Descubra o seu piso

Olhe quanto você recebeu em cada um dos últimos 12 meses, sem contar férias e 13º. As contas fixas precisam caber no **menor** desses valores.

## Guarde parte do que passar

Se o seu piso é de R$ 2.000,00 e neste mês vieram R$ 2.800,00, há R$ 800,00 a mais. Guardando metade, você já tem **R$ 400,00** para completar um mês fraco.

## Venda feita ainda não é dinheiro na conta

- Anote as suas vendas e compare com o holerite.
- Pergunte ao RH em qual folha cada comissão é paga.
- Não conte com uma comissão pendente antes de ela ser confirmada.
- Se antecipar uma comissão, lembre que o valor será descontado quando ela for paga.

As comissões também entram, pela média, no cálculo das férias e do 13º.`,
  },
];
