export { VerificationReviewScreen as default } from '@/features/admin';
