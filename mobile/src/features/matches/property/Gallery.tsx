import type { Photo } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { HomePicture, IconButton, TapShield, Text, Zoomable } from '@/ui';
import { PhotoPager } from './PhotoPager';

interface GalleryProps {
  photos: Photo[];
  opensAt: number;
  onClose: () => void;
}

export function Gallery({ photos, opensAt, onClose }: GalleryProps): ReactNode {
  const t = useTranslate();
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const [turnedTo, setTurnedTo] = useState(opensAt);
  const index = Math.min(turnedTo, photos.length - 1);
  const caption = (position: number): string =>
    t('matches.photos.photo', { position: position + 1, count: photos.length });
  const turnTo = (position: number): void => {
    setIsZoomed(false);
    setTurnedTo(position);
  };

  const renderPhoto = (photo: Photo, position: number): ReactNode => (
    <Zoomable isCurrent={position === index} onZoomChange={setIsZoomed}>
      <HomePicture photo={photo} variant="full" fit="contain" description={caption(position)} className="flex-1" />
    </Zoomable>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('matches.photos.gallery')}
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="min-h-14 flex-row items-center pl-4 pr-2">
            <Text weight="semibold" colour="on-photo" aria-live="polite" className="flex-1">
              {caption(index)}
            </Text>
            <IconButton icon="close" colour="on-photo" label={t('common.close')} onPress={onClose} />
          </View>
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={turnTo}
            isLocked={isZoomed}
            renderPhoto={renderPhoto}
          />
        </View>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}
