import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { useObserved } from '@/lib';
import { waitingPhotos } from '@/storage';
import { ask, Text, Touchable } from '@/ui';
import { photoProgress, queueRemoval } from './queue';

/** A photo that the server does not have yet, with how far it has got. */
export function WaitingTile({ id, className }: { id: string; className: string }): ReactNode {
  const t = useTranslate();
  const progress = useObserved(photoProgress);
  const [uri, setUri] = useState<string>();
  // The queue reports a file that cannot be read.
  useEffect(() => void waitingPhotos.uriOf(id).then(setUri, () => undefined), [id]);

  const status = progress?.id === id ? `${Math.round(progress.share * 100)}%` : t('profile.photos.waiting');
  const offerToStop = async (): Promise<void> => {
    if (await ask({ ...t('profile.photos.stop', { returnObjects: true }), destructive: true })) queueRemoval(id);
  };
  return (
    <Touchable
      aria-label={t('profile.photos.uploading', { status })}
      onPress={() => void offerToStop()}
      className={`justify-end overflow-hidden bg-hairline ${className}`}
    >
      {uri && <Image source={{ uri }} cachePolicy="none" accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      <View className="items-center bg-black/80 py-0.5">
        <Text size="note" weight="semibold" colour="on-photo" maxFontSizeMultiplier={1.5}>
          {status}
        </Text>
      </View>
    </Touchable>
  );
}
