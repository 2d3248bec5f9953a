export { NextPaymentCard } from './components/NextPaymentCard';
export { PaymentBar } from './components/PaymentBar';
export { PaymentLines } from './components/PaymentLines';
export { UpcomingPaymentsScreen } from './UpcomingPaymentsScreen';
