export { AdminScreen } from './AdminScreen';
export { AuditLogScreen } from './AuditLogScreen';
export { MemberScreen } from './members/MemberScreen';
export { MembersScreen } from './members/MembersScreen';
export { ReportQueueScreen } from './reports/ReportQueueScreen';
export { ReportReviewScreen } from './reports/ReportReviewScreen';
export { VerificationQueueScreen } from './verifications/VerificationQueueScreen';
export { VerificationReviewScreen } from './verifications/VerificationReviewScreen';
