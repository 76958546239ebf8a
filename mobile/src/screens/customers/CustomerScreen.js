import {
  canVisitCustomers,
  compareDocumentsByAge,
  hasPin,
  isGeofenced,
  OPEN_INVOICES_BY_CUSTOMER,
} from '@roadtill/core';
import { useMemo } from 'react';
import { ActionTiles, Columns, HeaderAction, MissingRecordScreen, Screen } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { PinRequestNotice } from '../../location/index.js';
import { useCompany, useIndexedRecords, useRecord, useUser } from '../../store/index.js';
import { VisitFooter } from '../routes/visit/VisitFooter.js';
import { AccountCard } from './AccountCard.js';
import { AccountCreditBanner } from './AccountCreditBanner.js';
import { CasesSection } from './CasesSection.js';
import { OpenInvoicesSection } from './OpenInvoicesSection.js';
import { RecentOrdersSection } from './RecentOrdersSection.js';

const ACTIONS = [
  { screen: 'OrderEditor', icon: 'cart', title: 'Order' },
  { screen: 'PaymentEditor', icon: 'cash', title: 'Payment' },
  { screen: 'ReturnEditor', icon: 'return-down-back', title: 'Return' },
  { screen: 'Statement', icon: 'document-text', title: 'Statement' },
  { screen: 'CaseEditor', icon: 'chatbubble-ellipses', title: 'Log case' },
];

export function CustomerScreen({ route }) {
  const { customerId } = route.params;
  const linkTo = useScreenLink();
  const user = useUser();
  const company = useCompany();
  const customer = useRecord('customers', customerId);
  const unsortedInvoices = useIndexedRecords(OPEN_INVOICES_BY_CUSTOMER, customerId);
  const openInvoices = useMemo(() => [...unsortedInvoices].sort(compareDocumentsByAge), [unsortedInvoices]);
  if (!customer) return <MissingRecordScreen noun="customer" />;

  const editCustomer = linkTo('CustomerEditor', { customerId });
  const actions = ACTIONS.map(({ screen, ...action }) => ({ ...action, onPress: linkTo(screen, { customerId }) }));

  return (
    <Screen
      width="full"
      footer={canVisitCustomers(company, user) && <VisitFooter customer={customer} />}
      actions={editCustomer && <HeaderAction icon="create" title="Edit customer" onPress={editCustomer} />}
    >
      <Columns>
        <>
          <AccountCard customer={customer} openInvoices={openInvoices} />
          {isGeofenced(company, user) && !hasPin(customer) && <PinRequestNotice customer={customer} />}
          <ActionTiles actions={actions.filter(({ onPress }) => onPress)} />
          <AccountCreditBanner customer={customer} openInvoices={openInvoices} />
          <OpenInvoicesSection invoices={openInvoices} />
        </>
        <>
          <RecentOrdersSection customerId={customerId} />
          <CasesSection customerId={customerId} />
        </>
      </Columns>
    </Screen>
  );
}
