export { VerificationQueueScreen as default } from '@/features/admin';
