import { Image } from 'expo-image';
import { Button, Card, MaxFontScale } from '../../../components/ui';
import { DocumentRow } from '../../../components/verification/DocumentRow';
import { useDocumentFile } from '../../../hooks/verification';
import { createStyles, radius, spacing } from '../../../styles/theme';
import { maxFontScales } from '../../../styles/typography';

/** Shows an image in place. Any document opens in another app through the share sheet. */
export const DocumentCard = ({ document }) => {
  const styles = useStyles();
  const { imageSource, isOpening, openDocument } = useDocumentFile(document);
  return (
    <Card isPadded={false}>
      <MaxFontScale value={maxFontScales.compact}>
        <DocumentRow
          document={document}
          trailing={
            <Button
              size="small"
              variant="secondary"
              title="Open"
              aria-label={`Open ${document.fileName}`}
              loading={isOpening}
              onPress={openDocument}
            />
          }
        />
      </MaxFontScale>
      {imageSource && (
        <Image
          source={imageSource}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={document.fileName}
          style={styles.image}
        />
      )}
    </Card>
  );
};

const useStyles = createStyles((colors) => ({
  image: {
    aspectRatio: 3 / 2,
    margin: spacing.lg,
    marginTop: 0,
    borderRadius: radius.control,
    backgroundColor: colors.mutedTint,
  },
}));
