import { AssignableList } from './AssignableList.js';
import { JOURNAL_KINDS } from './labels.js';

export function JournalsScreen({ navigation }) {
  return (
    <AssignableList
      collection="journals"
      userField="journalIds"
      getKind={({ kind }) => JOURNAL_KINDS[kind]}
      addTitle="New journal"
      empty={{
        icon: 'cash',
        title: 'No journals yet',
        message: 'Add one for each van’s cash, and one for each bank account.',
      }}
      onOpen={(journalId) => navigation.navigate('JournalEditor', { journalId })}
    />
  );
}
