import { CREDIT_NOTE_LIST } from '@roadtill/core';
import { Button, HeaderAction } from '../../components/index.js';
import { useScreenLink } from '../../hooks/index.js';
import { DocumentListScreen } from '../../lists/index.js';
import { useFormatters } from '../../store/index.js';
import { useTheme } from '../../theme/index.js';
import { useDocumentColumns } from '../documents/useDocumentColumns.js';
import { CreditNoteStatusPill } from './CreditNoteStatusPill.js';

export function ReturnsScreen({ navigation }) {
  const startReturn = useScreenLink()('ReturnEditor');
  const { isWide } = useTheme();
  const { formatMoney } = useFormatters();
  const { leadingColumns, stateColumn, renderDocumentRow } = useDocumentColumns({
    collection: 'creditNotes',
    noun: 'Credit note',
    renderStatus: (creditNote) => <CreditNoteStatusPill creditNote={creditNote} />,
  });

  return (
    <DocumentListScreen
      list={CREDIT_NOTE_LIST}
      pluralNoun="returns"
      footer={!isWide && startReturn && <Button icon="add" title="New return" onPress={startReturn} />}
      actions={
        isWide && startReturn && <HeaderAction kind="primary" icon="add" title="New return" onPress={startReturn} />
      }
      onRowPress={({ id }) => navigation.navigate('CreditNote', { creditNoteId: id })}
      renderRow={(creditNote) => renderDocumentRow(creditNote, { value: formatMoney(creditNote.total) })}
      columns={[
        ...leadingColumns,
        { title: 'Reason', flex: 1.6, render: ({ reason }) => reason },
        stateColumn,
        { title: 'Credit', flex: 1.2, align: 'right', isStrong: true, render: ({ total }) => formatMoney(total) },
      ]}
      empty={{
        icon: 'return-down-back',
        message: 'Taking goods back makes a credit note.',
        action: startReturn && { icon: 'add', title: 'Take a return', onPress: startReturn },
      }}
    />
  );
}
