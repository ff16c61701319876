export { ReportQueueScreen as default } from '@/features/admin';
