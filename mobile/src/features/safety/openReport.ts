import { router } from 'expo-router';

/** A former member has no name to show. */
export interface OtherMember {
  id: string;
  firstName?: string;
}

export function openReport({ id, firstName }: OtherMember): void {
  router.push({ pathname: '/report/[memberId]', params: { memberId: id, ...(firstName && { name: firstName }) } });
}
