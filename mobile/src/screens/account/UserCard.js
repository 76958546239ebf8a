import { Avatar, Card, Row, Stack, StatusPill, Text } from '../../components/index.js';
import { describeRole } from './describeRole.js';

export function UserCard({ user }) {
  return (
    <Card>
      <Row gap={14}>
        <Avatar name={user.displayName} size={56} tone={user.active ? 'success' : 'neutral'} />
        <Stack gap={4} flex={1}>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="caption">{user.email}</Text>
          <Row wrap>
            <StatusPill tone="info" label={describeRole(user)} />
            {!user.active && <StatusPill tone="danger" label="Deactivated" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
