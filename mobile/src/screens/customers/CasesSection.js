import { compareStrings } from '@roadtill/core';
import { CaseStatusPill, ListRow } from '../../components/index.js';
import { useNameLookup, useScreenLink } from '../../hooks/index.js';
import { useFeature, useRecords } from '../../store/index.js';
import { ExpandableSection } from './ExpandableSection.js';

export function CasesSection({ customerId }) {
  const linkTo = useScreenLink();
  const getUserName = useNameLookup('users');
  const isEnabled = useFeature('cases');
  const cases = useRecords('cases')
    .filter((serviceCase) => serviceCase.customerId === customerId)
    .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt));
  if (!isEnabled) return null;

  function renderRow({ id, subject, status, openedBy, thread = [] }) {
    const answer = thread.findLast(({ userId, text }) => text && userId !== openedBy);
    return (
      <ListRow
        key={id}
        title={subject}
        subtitle={answer ? `${getUserName(answer.userId)}: ${answer.text}` : 'No answer yet'}
        status={<CaseStatusPill status={status} />}
        onPress={linkTo('Case', { caseId: id })}
      />
    );
  }

  return <ExpandableSection title="Cases" items={cases} initialCount={3} renderRow={renderRow} />;
}
