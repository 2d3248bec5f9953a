import type { RequestErrorCode } from '../../services/requestError';

export const errors = {
  VALIDATION_FAILED: 'Algum dado não foi aceito. Confira e tente de novo.',
  UNAUTHENTICATED: 'Seu acesso expirou. Entre de novo para continuar.',
  INVALID_CREDENTIALS:
    'E-mail ou senha incorretos. Confira ou entre com um código por SMS.',
  SMS_CODE_INVALID: 'Código incorreto. Confira o SMS e tente de novo.',
  SMS_CODE_EXPIRED: 'Esse código não vale mais. Peça um novo.',
  SMS_VERIFICATION_REQUIRED:
    'Para continuar, confirme que é você com um código por SMS.',
  SMS_UNAVAILABLE:
    'Não conseguimos enviar o SMS agora. Tente de novo em alguns minutos.',
  NOT_FOUND: 'Não encontramos esse item. Ele pode ter sido excluído.',
  IDEMPOTENCY_CONFLICT:
    'Esse pedido já foi enviado com outros dados. Confira o Extrato antes de tentar de novo.',
  PAYROLL_CONFLICT:
    'Sua empresa está atualizando a folha. Tente de novo mais tarde.',
  BILL_NOT_EDITABLE:
    'Essa conta já foi paga ou está em pagamento e não pode ser alterada.',
  BILL_NOT_PAYABLE: 'Essa conta já foi paga ou está em pagamento.',
  BOLETO_ALREADY_PAID:
    'Esse boleto já foi pago, está em pagamento ou foi marcado como pago por você.',
  BOLETO_REQUIRED: 'Informe o código do boleto para pagar essa conta.',
  AMOUNT_CHANGED:
    'O valor da conta mudou. Confira o novo valor e confirme de novo.',
  PAYLOAD_TOO_LARGE: 'O texto é longo demais. Encurte e tente de novo.',
  EMPLOYMENT_NOT_LINKED: 'Seu cadastro não está mais vinculado a essa empresa.',
  BENEFIT_DISABLED: 'Sua empresa não oferece esse benefício no momento.',
  BENEFITS_PAUSED: 'Benefícios pausados pela sua empresa',
  PAYROLL_CUTOFF:
    'A folha está em fechamento. Tente de novo depois que sua empresa fechar.',
  LIMIT_REACHED:
    'Limite atingido: você já usou todas as antecipações deste mês.',
  AMOUNT_TOO_LOW:
    'O valor precisa ser de pelo menos R$ 20,00 e maior que a tarifa.',
  INSUFFICIENT_BALANCE: 'Saldo insuficiente: o valor excede o disponível.',
  DESTINATION_MISSING:
    'Essa chave Pix ou conta não está mais cadastrada. Escolha onde receber.',
  FEE_CHANGED: 'A tarifa mudou. Confira o novo valor e confirme de novo.',
  LEDGER_CONFLICT: 'Esse valor já foi acertado. Confira o Extrato.',
  BILL_LIMIT_REACHED:
    'Você chegou ao máximo de contas em aberto. Exclua uma ou marque como paga para salvar outra.',
  SECURITY_HOLD:
    'Por segurança, essa ação está bloqueada por enquanto. Se você não reconhece o motivo, fale com o suporte.',
  PAYROLL_DATA_STALE:
    'Sua empresa não envia os dados da folha há mais de 7 dias. Antecipações e pagamentos voltam assim que ela enviar.',
  PAYROLL_DATA_INVALID:
    'O salário que sua empresa informou parece incorreto. Antecipações e pagamentos voltam assim que ela corrigir.',
  PERSONAL_LIMIT_REACHED: 'O valor passa do limite mensal que você escolheu.',
  DESTINATION_CHANGED:
    'Sua empresa mudou a chave Pix ou a conta. Confira onde você vai receber e confirme de novo.',
  APP_UPDATE_REQUIRED: 'Atualize o Fôlego para continuar.',
  PAYOUT_RETURNED:
    'O banco devolveu o pagamento. Você não deve esse valor nem paga tarifa.',
  RATE_LIMITED:
    'Muitas tentativas seguidas. Espere até uma hora e tente de novo.',
  INTERNAL_ERROR:
    'Tivemos um problema do nosso lado. Tente de novo em instantes.',
  SERVICE_UNAVAILABLE:
    'O Fôlego está fora do ar agora. Tente de novo em alguns minutos.',
  PROVIDER_REJECTED:
    'O banco recusou o pagamento. Nada será descontado de você.',
  NETWORK_ERROR:
    'Não foi possível conectar. Confira sua internet e tente de novo.',
  INVALID_RESPONSE:
    'O app não entendeu a resposta do Fôlego. Veja se há uma atualização na loja ou tente de novo mais tarde.',
  UNKNOWN_ERROR: 'Algo deu errado. Tente de novo.',
} satisfies Record<
  RequestErrorCode | 'PROVIDER_REJECTED' | 'PAYOUT_RETURNED' | 'UNKNOWN_ERROR',
  string
>;
