import { verificationStaffRoutes, type IdentityImage } from '@movematch/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keys, request } from '@/api';

export interface ImageParams {
  id: string;
  image: IdentityImage;
}

async function fetchAsDataUri(params: ImageParams): Promise<string> {
  const jpeg = await request(verificationStaffRoutes.identityImage, { params });
  return `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Every fetch is audited, so it is made once a visit. The image stays in memory, and goes with the screen. */
export function useIdentityImage(params: ImageParams): UseQueryResult<string> {
  return useQuery({
    queryKey: keys.single(verificationStaffRoutes.identityImage, { params }),
    queryFn: () => fetchAsDataUri(params),
    staleTime: 'static',
  });
}
