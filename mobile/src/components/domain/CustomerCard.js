import { negateDecimal } from '@roadtill/core';
import { useFormatters } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { Avatar } from '../base/Avatar.js';
import { ListRow } from '../data/ListRow.js';
import { ListCard } from '../layout/Card.js';

function describeBalance({ balance }, formatMoney) {
  if (balance === 0) return 'Owes nothing';
  return balance > 0 ? `Owes ${formatMoney(balance)}` : `${formatMoney(negateDecimal(balance))} in credit`;
}

/** Heads a screen that is about one customer. `subtitle` defaults to the balance; other props go to the ListRow. */
export function CustomerCard({ customer, subtitle, ...rowProps }) {
  const { formatMoney } = useFormatters();
  const isCrowded = useTheme().isNarrow && Boolean(rowProps.status || rowProps.trailing);
  return (
    <ListCard>
      {customer ? (
        <ListRow
          leading={!isCrowded && <Avatar name={customer.name} />}
          title={customer.name}
          subtitle={subtitle ?? describeBalance(customer, formatMoney)}
          {...rowProps}
        />
      ) : (
        <ListRow leading={<Avatar icon="storefront" />} title="Choose a customer" {...rowProps} />
      )}
    </ListCard>
  );
}
