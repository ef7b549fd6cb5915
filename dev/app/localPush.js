/** The app half of the local PushGateway: it shows each push of the server half as a banner. */
import { Card, Column, Logo, Row, Text } from '@chalklane/frontend/src/components/ui';
import { realtime } from '@chalklane/frontend/src/services/realtime';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

const BANNER_DURATION_MS = 4000;

let isRegistered = false;
let showPush = () => {};

export const localPushServices = {
  pushGateway: {
    async register() {
      isRegistered = true;
    },
  },
  realtime: {
    connect: (apiUrl, onEvent) =>
      realtime.connect(apiUrl, (event) => {
        if (event.type !== 'dev:push') onEvent(event);
        else if (isRegistered) showPush(event);
      }),
  },
};

/** Stands in for the system's banner, so it is rendered beside the app and not inside it. */
export const PushBanner = () => {
  const [push, setPush] = useState(null);

  useEffect(() => {
    showPush = setPush;
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  return (
    <Card role="status" aria-label="Push notification" style={styles.banner}>
      <Row gap="md">
        <Logo size={32} />
        <Column fill>
          <Text variant="smallStrong" numberOfLines={1}>
            {push.title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {push.body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 8 : 56,
    left: 8,
    right: 8,
    borderRadius: 20,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
});
