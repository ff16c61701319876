export { ConfirmEmailScreen as default } from '@/features/account';
