import type { HomeSummary } from '@movematch/domain';
import { type ReactNode } from 'react';
import { HomePicture } from '@/ui';

export function HomeThumb({ home: { thumbUrl } }: { home: Pick<HomeSummary, 'thumbUrl'> }): ReactNode {
  // The path names the photo. Only the signature after it changes.
  const photo = thumbUrl ? { id: thumbUrl.replace(/\?.*/, ''), url: thumbUrl, thumbUrl } : null;
  return <HomePicture photo={photo} className="h-11 w-11 rounded-sm" />;
}
