import { describePayment } from '@chalklane/common/fees/format';
import { formatMoney } from '@chalklane/common/money';
import { joinCaption } from '@chalklane/common/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { maxFontScales } from '../../styles/typography';
import { Card, MaxFontScale, Row, Text, Touchable } from '../ui';
import { ReceiptButton } from './ReceiptButton';

/** A learner's past payment, with its receipt. */
export const PaymentCard = ({ payment }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Touchable
          style={styles.summary}
          onPress={() => navigation.push('Fee', { feeId: payment.feeId })}
        >
          <Text variant="bodyStrong" color="success">
            {formatMoney(payment.amount, payment.currency)} paid
          </Text>
          <Text variant="small">
            {joinCaption([payment.studentName, payment.note ?? payment.batchName])}
          </Text>
          <Text variant="caption" color="muted">
            {describePayment(payment)}
          </Text>
        </Touchable>
        <MaxFontScale value={maxFontScales.compact}>
          <ReceiptButton payment={payment} />
        </MaxFontScale>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ summary: { flex: 1 } });
