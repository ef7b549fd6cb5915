import { getHeadlineAmount } from '@chalklane/common/fees/format';
import { formatMoney } from '@chalklane/common/money';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { Avatar, Button, Card, Column, MaxFontScale, Row, Text, Touchable } from '../ui';
import { FeeBadges } from './FeeBadges';

/** A record in a list. With `onPay`, an unpaid one offers "Mark paid". */
export const FeeCard = ({ fee, showsStudent = true, listingCaption, onPay }) => {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.push('Fee', { feeId: fee.id })}>
        <Row gap="md" align="flex-start" style={styles.summary}>
          {showsStudent && <Avatar name={fee.studentName} />}
          <Column fill>
            <Row align="flex-start">
              <Column fill>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {showsStudent ? fee.studentName : (fee.note ?? 'Fee')}
                </Text>
              </Column>
              <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.amount}
              >
                {formatMoney(getHeadlineAmount(fee), fee.currency)}
              </Text>
            </Row>
            <Text variant="small" color="muted">
              {joinCaption([showsStudent && fee.note, fee.batchName])}
            </Text>
            {listingCaption && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {listingCaption}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <MaxFontScale value={maxFontScales.compact}>
        <Row gap="xs" style={styles.footer}>
          <FeeBadges fill fee={fee} style={styles.badges} />
          {onPay && fee.balance > 0 && (
            <Button
              variant="text"
              size="small"
              title="Mark paid"
              aria-label={`Mark paid: ${fee.studentName}`}
              onPress={() => onPay(fee)}
            />
          )}
        </Row>
      </MaxFontScale>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  amount: { flexShrink: 0 },
  badges: { paddingVertical: spacing.sm },
  footer: {
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
