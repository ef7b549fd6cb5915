import { REVERT_WINDOW_DAYS } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { useState } from 'react';
import { MenuButton } from '../../../components/modals/MenuButton';
import { CorrectionSheet } from './CorrectionSheet';
import { DiscountSheet } from './DiscountSheet';
import { useConfirmedChange } from './useConfirmedChange';

/** The header's "…" button, with a provider's rarer changes to `fee`. */
export const FeeMenu = ({ fee, onRemoved }) => {
  const [openSheet, setOpenSheet] = useState(null);
  const requestChange = useConfirmedChange(fee);
  const closeSheet = () => setOpenSheet(null);
  const balanceText = formatMoney(fee.balance, fee.currency);

  const waiveBalance = () =>
    requestChange({
      dialog: {
        title: `Waive ${balanceText}?`,
        message: `${fee.studentName} will owe nothing on this fee. You can revert this for ${REVERT_WINDOW_DAYS} days.`,
        confirmLabel: 'Waive',
      },
      change: { type: 'waive' },
      successMessage: `${balanceText} waived`,
    });

  const removeDue = async () => {
    const isRemoved = await requestChange({
      dialog: {
        title: 'Remove this due?',
        message: `It goes from your records and from ${fee.studentName}’s. This can’t be undone.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      change: { type: 'remove' },
      successMessage: 'Due removed',
    });
    if (isRemoved) onRemoved();
  };

  const actions = [
    fee.balance > 0 && {
      icon: 'pricetag-outline',
      tone: 'tuition',
      title: 'Give a discount',
      subtitle: 'Take some of the balance off',
      onPress: () => setOpenSheet('discount'),
    },
    fee.balance > 0 && {
      icon: 'gift-outline',
      tone: 'language',
      title: 'Waive the balance',
      subtitle: `Stop asking for ${balanceText}`,
      onPress: waiveBalance,
    },
    {
      icon: 'create-outline',
      title: 'Correct this due',
      subtitle: 'Its amount, date or what it is for',
      onPress: () => setOpenSheet('correction'),
    },
    fee.paidAmount === 0 && {
      icon: 'trash-outline',
      tone: 'danger',
      title: 'Remove this due',
      subtitle: 'It was raised by mistake',
      onPress: removeDue,
    },
  ];

  return (
    <>
      <MenuButton title={fee.studentName} actions={actions} />
      {openSheet === 'discount' && <DiscountSheet fee={fee} onClose={closeSheet} />}
      {openSheet === 'correction' && <CorrectionSheet fee={fee} onClose={closeSheet} />}
    </>
  );
};
