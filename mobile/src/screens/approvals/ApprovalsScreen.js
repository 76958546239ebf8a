import { compareStrings, isOpenOtpRequest } from '@roadtill/core';
import { Card, EmptyState, ListCard, Row, Screen, Section } from '../../components/index.js';
import { createStyles } from '../../theme/index.js';
import { OfflineNotice } from '../account/index.js';
import { ClosedRequestRow } from './ClosedRequestRow.js';
import { RequestCard } from './RequestCard.js';
import { useOtpRequests } from './useOtpRequests.js';
import { useServerTime } from './useServerTime.js';

const MAX_CLOSED_REQUEST_COUNT = 20;

export function ApprovalsScreen() {
  const styles = useStyles();
  const { requests, postOtp } = useOtpRequests();
  const expiryTimes = requests.filter(({ state }) => state === 'issued').map(({ expiresAt }) => expiresAt);
  const time = useServerTime(expiryTimes.sort().at(-1));
  // Oldest first, so that a new request never moves the button under a Manager's finger.
  const sortedRequests = [...requests].sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  const openRequests = sortedRequests.filter((request) => isOpenOtpRequest(request, time));
  const closedRequests = sortedRequests
    .filter((request) => !isOpenOtpRequest(request, time))
    .slice(-MAX_CLOSED_REQUEST_COUNT)
    .reverse();

  return (
    <Screen width="full">
      <OfflineNotice activity="Issuing a code" />
      {openRequests.length === 0 ? (
        <Card>
          <EmptyState
            icon="shield-checkmark"
            title="Nobody is waiting"
            message="When a rep asks for a Manager’s code, the request appears here at once."
          />
        </Card>
      ) : (
        <Row wrap gap={12} align="flex-start">
          {openRequests.map((request) => (
            <RequestCard key={request.id} request={request} time={time} postOtp={postOtp} style={styles.card} />
          ))}
        </Row>
      )}
      {closedRequests.length > 0 && (
        <Section title="Earlier">
          <ListCard>
            {closedRequests.map((request) => (
              <ClosedRequestRow key={request.id} request={request} time={time} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  card: isWide ? { flexGrow: 1, flexBasis: 300, maxWidth: '50%' } : { width: '100%' },
}));
