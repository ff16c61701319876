export { ForgotPasswordScreen as default } from '@/features/welcome';
