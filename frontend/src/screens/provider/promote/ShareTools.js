import { useState } from 'react';
import { Sheet } from '../../../components/modals/Sheet';
import { Card, Column, Icon, ListRow, QrCode, Row, RowGroup, Text } from '../../../components/ui';
import { useSharePoster } from '../../../hooks/promotion';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { createStyles } from '../../../styles/theme';

const CODE_LABEL = 'QR code of your web page';

export const ShareTools = ({ listing, publicUrl }) => {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { sharePoster, isPending } = useSharePoster(listing);
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  return (
    <Column gap="md">
      <Card aria-label="Show QR code" style={styles.board} onPress={() => setIsCodeOpen(true)}>
        <Row gap="lg">
          <Column fill gap="xs">
            <Text variant="subheading" color="chalk" numberOfLines={2}>
              {listing.name}
            </Text>
            <Text variant="small" color="chalk">
              Tap to show this QR code to a parent
            </Text>
          </Column>
          <QrCode label={CODE_LABEL} value={publicUrl} size={88} />
        </Row>
      </Card>
      <RowGroup>
        <ListRow
          icon="print-outline"
          tone="hobby"
          title="Make a poster"
          subtitle={isPending ? 'Making your poster…' : 'An A4 sheet for your door'}
          trailing={<Icon name="download-outline" />}
          disabled={isPending}
          onPress={sharePoster}
        />
        <ListRow
          role="link"
          icon="globe-outline"
          tone="tuition"
          title="See your web page"
          subtitle="It opens without the app"
          trailing={<Icon name="open-outline" />}
          onPress={() => openUrl(`${publicUrl}?preview=1`)}
        />
      </RowGroup>
      {isCodeOpen && (
        <Sheet title={listing.name} onClose={() => setIsCodeOpen(false)}>
          <Column align="center" gap="md">
            <QrCode label={CODE_LABEL} value={publicUrl} size={240} />
            <Text color="muted" align="center">
              Scan with your phone’s camera
            </Text>
          </Column>
        </Sheet>
      )}
    </Column>
  );
};

const useStyles = createStyles((colors) => ({
  board: { backgroundColor: colors.board },
}));
