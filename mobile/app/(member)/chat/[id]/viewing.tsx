export { ChatProposalScreen as default } from '@/features/chat';
