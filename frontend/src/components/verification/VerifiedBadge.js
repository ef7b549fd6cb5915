import { formatDateWithYear } from '@chalklane/common/dates';
import { DOCUMENT_KINDS } from '@chalklane/common/verification';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBadge } from '../../hooks/verification';
import { spacing, TOUCH_TARGET } from '../../styles/theme';
import { QueryView } from '../layout';
import { Sheet } from '../modals/Sheet';
import { Badge, Column, Icon, ListRow, Notice, Text, Touchable } from '../ui';

const CheckList = ({ badge }) => (
  <>
    <Text color="muted">
      Chalklane’s staff checked these documents on {formatDateWithYear(badge.checkedAt)}.
    </Text>
    <Column>
      {badge.kinds.map((kind) => (
        <ListRow
          key={kind}
          icon={DOCUMENT_KINDS[kind].icon}
          tone="success"
          title={DOCUMENT_KINDS[kind].label}
          subtitle={kind === 'qualification' && badge.qualifications}
          trailing={
            <Badge
              tone="success"
              icon="checkmark"
              label={kind === 'qualification' ? 'Certified' : 'Checked'}
            />
          }
          style={styles.check}
        />
      ))}
    </Column>
    <Notice
      tone="muted"
      message="The badge can’t be bought. If the name or address changes, it is hidden until we check again."
    />
  </>
);

/** The badge of a verified listing. Tapping it shows what was checked and when. */
export const VerifiedBadge = ({ listingId }) => {
  const badgeQuery = useBadge(listingId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Shows what was checked"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Badge icon="shield-checkmark" label="Verified" tone="success" />
        {badgeQuery.data?.kinds.includes('qualification') && (
          <Badge icon="ribbon" label="Certified" tone="tuition" />
        )}
        <Icon name="information-circle-outline" size={18} />
      </Touchable>
      {isOpen && (
        <Sheet title="What we checked" onClose={() => setIsOpen(false)}>
          <QueryView query={badgeQuery}>{(badge) => <CheckList badge={badge} />}</QueryView>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
  },
  check: { paddingHorizontal: 0 },
});
