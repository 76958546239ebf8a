import { Button, Card, ListCard, ListRow, Screen, Section, Text } from '../../components/index.js';
import { useUser } from '../../store/index.js';
import { Assignments } from './Assignments.js';
import { SignatureImage } from './SignatureImage.js';
import { UserCard } from './UserCard.js';
import { useSignOut } from './useSignOut.js';

export function ProfileScreen({ navigation }) {
  const user = useUser();
  const signOut = useSignOut();
  const { signatureUrl } = user;
  const signAction = {
    title: signatureUrl ? 'Sign again' : 'Add signature',
    onPress: () => navigation.navigate('Signature'),
  };

  return (
    <Screen>
      <UserCard user={user} />
      <Section title="Signature" action={signAction}>
        <Card>
          {signatureUrl ? (
            <SignatureImage signatureUrl={signatureUrl} />
          ) : (
            <Text variant="small" tone="secondary">
              None yet. You need one to confirm an order.
            </Text>
          )}
        </Card>
      </Section>
      <Assignments user={user} />
      <Section title="Account">
        <ListCard>
          <ListRow icon="key" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        </ListCard>
      </Section>
      <Button kind="dangerOutline" icon="log-out" title="Sign out" onPress={signOut} />
    </Screen>
  );
}
