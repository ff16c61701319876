export { SuspendedScreen as default } from '@/features/welcome';
