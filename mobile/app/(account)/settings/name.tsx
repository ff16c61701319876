export { NameScreen as default } from '@/features/account';
