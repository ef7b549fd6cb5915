import { CURRENCIES } from '@chalklane/common/money';
import { useState } from 'react';
import { Toolbar } from '../../../../components/layout';
import { Sheet } from '../../../../components/modals/Sheet';
import { EmptyState, Icon, ListRow, SearchBar } from '../../../../components/ui';

const COMMON_CODES = ['INR', 'USD', 'EUR', 'GBP', 'AED', 'SGD', 'AUD', 'CAD'];
const MAX_RESULT_COUNT = 20;

const searchCurrencies = (text, selectedCode) => {
  const query = text.trim().toLowerCase();
  if (query === '') {
    const codes = [...new Set([selectedCode, ...COMMON_CODES])];
    return codes.map((code) => CURRENCIES.find((currency) => currency.code === code));
  }
  return CURRENCIES.filter(({ code, name }) =>
    `${code} ${name}`.toLowerCase().includes(query),
  ).slice(0, MAX_RESULT_COUNT);
};

export const CurrencySheet = ({ value, onSelect, onClose }) => {
  const [text, setText] = useState('');
  const currencies = searchCurrencies(text, value);
  return (
    <Sheet title="Currency" onClose={onClose} isTall isPadded={false}>
      <Toolbar>
        <SearchBar value={text} onChangeText={setText} placeholder="Search all currencies" />
      </Toolbar>
      {currencies.map(({ code, name }) => (
        <ListRow
          key={code}
          title={name}
          subtitle={code}
          trailing={code === value && <Icon name="checkmark" color="primary" />}
          onPress={() => {
            onSelect(code);
            onClose();
          }}
        />
      ))}
      {currencies.length === 0 && (
        <EmptyState
          icon="cash-outline"
          tone="muted"
          title="No such currency"
          message="Try its three-letter code, such as INR."
        />
      )}
    </Sheet>
  );
};
