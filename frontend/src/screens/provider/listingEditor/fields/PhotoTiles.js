import { toThumbnailUrl } from '@chalklane/common/schemas/uploads';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../../components/ui';
import { createStyles, radius, spacing } from '../../../../styles/theme';

const TileImage = ({ uri }) => (
  <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
);

export const PhotoGrid = ({ children }) => <View style={useStyles().grid}>{children}</View>;

export const PhotoTile = ({ url, index, onPress }) => {
  const styles = useStyles();
  const isCover = index === 0;
  return (
    <Touchable
      aria-label={`Photo ${index + 1}${isCover ? ', cover' : ''}`}
      onPress={onPress}
      style={[styles.tile, isCover && styles.wideTile]}
    >
      <TileImage uri={isCover ? url : toThumbnailUrl(url)} />
      {isCover && (
        <Row style={styles.badge}>
          <Badge label="Cover" icon="star" />
        </Row>
      )}
    </Touchable>
  );
};

export const PendingPhotoTile = ({ photo, onRetry, onRemove }) => {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <TileImage uri={photo.file.uri} />
      {photo.error ? (
        <Row gap="xs" justify="space-between" style={styles.statusBar}>
          <Button title="Retry" variant="text" size="small" onPress={onRetry} />
          <IconButton
            icon="trash-outline"
            color="danger"
            label="Remove this photo"
            onPress={onRemove}
          />
        </Row>
      ) : (
        <View style={[styles.statusBar, styles.progress]}>
          <Text variant="caption">Uploading {Math.round(photo.progress * 100)}%</Text>
          <ProgressBar label="Uploading photo" percent={photo.progress * 100} />
        </View>
      )}
    </View>
  );
};

export const AddPhotoTile = ({ isWide, isBusy, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wideTile, styles.addTile]}
    >
      <Icon name="images-outline" size={32} color="primary" />
      <Text variant="smallStrong" color="primary">
        {isBusy ? 'Preparing…' : 'Add photos'}
      </Text>
    </Touchable>
  );
};

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  tile: {
    width: '48.3%',
    aspectRatio: 4 / 3,
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    backgroundColor: colors.mutedTint,
    overflow: 'hidden',
  },
  wideTile: { width: '100%', aspectRatio: 16 / 10 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  badge: { margin: spacing.sm },
  statusBar: { backgroundColor: colors.card },
  progress: { gap: spacing.xs, padding: spacing.sm },
}));
