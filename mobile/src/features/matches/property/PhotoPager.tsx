import type { Photo } from '@movematch/domain';
import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { IconButton } from '@/ui';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  isLocked?: boolean;
  renderPhoto: (photo: Photo, index: number) => ReactNode;
}

/** Turns by a swipe, or by buttons for those who find that hard. Only the photo in view and its neighbours load. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  isLocked = false,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const t = useTranslate();
  const scroller = useRef<ScrollView>(null);
  const swipedTo = useRef<number>(undefined);
  const [frame, setFrame] = useState({ width: 0, height: 0 });

  const align = (): void => scroller.current?.scrollTo({ x: index * frame.width, animated: false });
  const alignUnlessSwiped = useEffectEvent((): void => {
    if (swipedTo.current !== index && frame.width > 0) align();
    swipedTo.current = undefined;
  });
  useLayoutEffect(() => alignUnlessSwiped(), [index, frame.width]);

  const follow = (offset: number, width: number): void => {
    const page = Math.round(offset / width);
    // A resize moves the offset too, and is no swipe.
    if (Math.abs(width - frame.width) > 1 || page === index || !photos[page]) return;
    swipedTo.current = page;
    onIndexChange(page);
  };
  const arrow = (step: 1 | -1): ReactNode =>
    photos[index + step] && (
      <IconButton
        icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
        colour="on-photo"
        label={t(step > 0 ? 'matches.photos.next' : 'matches.photos.previous')}
        onPress={() => onIndexChange(index + step)}
        repeats
        className={`absolute top-1/2 -mt-5 bg-black/50 ${step > 0 ? 'right-3' : 'left-3'}`}
      />
    );

  return (
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setFrame(layout)}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={!isLocked}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={align}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)}
      >
        {photos.map((photo, position) => (
          <View key={photo.id} style={{ width: frame.width, height: frame.height }}>
            {frame.width > 0 && Math.abs(position - index) <= 1 && renderPhoto(photo, position)}
          </View>
        ))}
      </ScrollView>
      {arrow(-1)}
      {arrow(1)}
    </View>
  );
}
