export { CreditsScreen as default } from '@/features/privacy';
