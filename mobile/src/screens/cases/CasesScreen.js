import { CASE_LIST } from '@roadtill/core';
import { Button, CaseStatusPill, HeaderAction, joinDetails, ListRow } from '../../components/index.js';
import { useNameLookup } from '../../hooks/index.js';
import { DocumentListScreen, useDocumentTimeFormatter } from '../../lists/index.js';
import { useTheme } from '../../theme/index.js';

export function CasesScreen({ navigation }) {
  const { isWide } = useTheme();
  const formatDocumentTime = useDocumentTimeFormatter();
  const getCustomerName = useNameLookup('customers');
  const getUserName = useNameLookup('users');
  const logCaseAction = { icon: 'add', title: 'Log case', onPress: () => navigation.navigate('CaseEditor') };

  const columns = [
    { title: 'Case', width: 108, isStrong: true, render: ({ number }) => number },
    { title: 'Subject', flex: 3, render: ({ subject }) => subject },
    { title: 'Customer', flex: 2, render: ({ customerId }) => getCustomerName(customerId) },
    { title: 'Logged by', flex: 1.8, render: ({ openedBy }) => getUserName(openedBy) },
    { title: 'Logged', width: 98, render: formatDocumentTime },
    { title: 'Status', width: 92, render: ({ status }) => <CaseStatusPill status={status} /> },
  ];
  const renderRow = (serviceCase) => (
    <ListRow
      title={serviceCase.subject}
      subtitle={joinDetails(getCustomerName(serviceCase.customerId), formatDocumentTime(serviceCase))}
      status={<CaseStatusPill status={serviceCase.status} />}
    />
  );

  return (
    <DocumentListScreen
      list={CASE_LIST}
      pluralNoun="cases"
      searchPlaceholder="Subject or customer"
      actions={isWide && <HeaderAction kind="primary" {...logCaseAction} />}
      footer={!isWide && <Button {...logCaseAction} />}
      columns={columns}
      renderRow={renderRow}
      onRowPress={({ id }) => navigation.navigate('Case', { caseId: id })}
      empty={{
        icon: 'chatbubble-ellipses',
        message: 'Log a complaint or a request, and customer service follows it up.',
      }}
    />
  );
}
