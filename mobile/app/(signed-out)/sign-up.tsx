export { SignUpScreen as default } from '@/features/welcome';
