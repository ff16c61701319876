import type { Photo } from '@movematch/domain';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { onReconnect } from '@/api';
import { config } from '@/config';
import { FADE_MS } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface HomePictureProps {
  photo: Photo | null | undefined;
  /** Lists use the thumbnail. */
  variant?: 'thumb' | 'full';
  fit?: 'cover' | 'contain';
  /** Leave out when the text beside the picture says it all. */
  description?: string;
  className: string;
}

const RETRY_MS = 15_000;

/** Addresses that did not load, forgotten after a while or a reconnection so that they are tried again. */
function useFailures(): [failed: string[], add: (uri: string) => void] {
  const [failed, setFailed] = useState<string[]>([]);
  useEffect(() => {
    if (failed.length === 0) return undefined;
    const forget = (): void => setFailed([]);
    const timer = setTimeout(forget, RETRY_MS);
    const stopWaiting = onReconnect(forget);
    return () => {
      clearTimeout(timer);
      stopWaiting();
    };
  }, [failed]);
  return [failed, (uri) => setFailed((uris) => [...uris, uri])];
}

/** A home's photo, sized by its classes, over an outline of a house for when there is none. */
export function HomePicture({
  photo,
  variant = 'thumb',
  fit = 'cover',
  description = '',
  className,
}: HomePictureProps): ReactNode {
  // Keyed by id, because the address changes as its signature is renewed.
  const source = (of: Photo, size: 'thumb' | 'full'): { uri: string; cacheKey: string } => ({
    uri: config.serverUrl + (size === 'thumb' ? of.thumbUrl : of.url),
    cacheKey: `${of.id}-${size}`,
  });
  const [failed, addFailure] = useFailures();
  // The thumbnail is usually cached already, and is all there is offline.
  const shown = photo && [source(photo, variant), source(photo, 'thumb')].find(({ uri }) => !failed.includes(uri));
  return (
    <View
      className={`items-center justify-center overflow-hidden ${fit === 'cover' ? 'bg-hairline' : ''} ${className}`}
    >
      {fit === 'cover' && <Icon name="home-outline" size={26} colour="quiet" />}
      {shown && (
        <Image
          // In a browser, a placeholder that becomes the source reports no failure, so each attempt starts afresh.
          key={failed.length}
          source={shown}
          onError={() => addFailure(shown.uri)}
          placeholder={
            variant === 'full' && !failed.includes(source(photo, 'full').uri) ? source(photo, 'thumb') : undefined
          }
          placeholderContentFit={fit}
          contentFit={fit}
          recyclingKey={photo.id}
          transition={FADE_MS.short}
          cachePolicy="memory-disk"
          accessibilityLabel={description}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** A member's initial, or an outline for a former member. */
export function Avatar({ name }: { name: string | undefined }): ReactNode {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-action-tint">
      {name ? (
        <Text size="heading" colour="action-ink" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" colour="action-ink" />
      )}
    </View>
  );
}
