export { AssistanceScreen } from './AssistanceScreen';
export { HandoverScreen } from './handover/HandoverScreen';
export { ShareDetailsScreen } from './handover/ShareDetailsScreen';
export { MoveTeamScreen } from './MoveTeamScreen';
export { MyRequestsScreen } from './MyRequestsScreen';
export { OwnAgentScreen } from './OwnAgentScreen';
export { RequestNoteScreen } from './RequestNoteScreen';
export { SomeoneElseScreen } from './SomeoneElseScreen';

// What staff's screens share with the member's.
export { ContactDetails, WaysToReach } from './ContactDetails';
export { ContactFields, contactValues } from './ContactFields';
export { nameAndFirm, offerLines, requestTitle, topicList } from './labels';
export { SettlementRoles } from './SettlementRoles';
export { StatusTag, TitleAndStatus } from './StatusTag';
export { Timeline } from './Timeline';
export { changeTeam } from './changeTeam';
