import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { Sheet } from '../../modals/Sheet';
import { Icon, Row, Text, Touchable } from '../../ui';
import { ListingCover } from '../ListingCover';

const COVER_ASPECT_RATIO = 16 / 9;

const UncroppedPhoto = ({ url, label }) => {
  const [aspectRatio, setAspectRatio] = useState(COVER_ASPECT_RATIO);
  return (
    <Image
      source={url}
      accessibilityLabel={label}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[useStyles().photo, { aspectRatio }]}
    />
  );
};

/** Photos to swipe through, or the designed cover. A tap opens all of them, uncropped. */
export const Gallery = ({ name, category, photos }) => {
  const styles = useStyles();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (photos.length === 0) {
    return <ListingCover name={name} category={category} style={styles.designedCover} />;
  }

  const pages = photos.map((url, index) => ({
    url,
    label: `Photo ${index + 1} of ${photos.length}`,
  }));
  return (
    <View
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth) || 0)
        }
      >
        {pages.map(({ url, label }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => setIsSheetOpen(true)}
            style={{ width: pageWidth }}
          >
            <ListingCover name={name} category={category} photoUrl={url} style={styles.page} />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.counter}>
          <Icon name="images-outline" size={14} color="text" />
          <Text variant="captionStrong">
            {pageIndex + 1} / {photos.length}
          </Text>
        </Row>
      )}
      {isSheetOpen && (
        <Sheet title="Photos" onClose={() => setIsSheetOpen(false)}>
          {[...pages.slice(pageIndex), ...pages.slice(0, pageIndex)].map((page) => (
            <UncroppedPhoto key={page.label} {...page} />
          ))}
        </Sheet>
      )}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  designedCover: { height: 150, borderRadius: radius.card },
  frame: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card, overflow: 'hidden' },
  page: { aspectRatio: COVER_ASPECT_RATIO },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  photo: { width: '100%', borderRadius: radius.card, backgroundColor: colors.mutedTint },
}));
