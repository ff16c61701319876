export { openReport } from './openReport';
export { PastConnectionsScreen } from './PastConnectionsScreen';
export { ReportScreen } from './ReportScreen';
export { useBlockMember } from './useBlockMember';
