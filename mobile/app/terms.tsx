export { TermsScreen as default } from '@/features/privacy';
