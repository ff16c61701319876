export { ReportReviewScreen as default } from '@/features/admin';
