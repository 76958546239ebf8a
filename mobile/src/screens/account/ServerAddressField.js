import { useState } from 'react';
import { FormTextField, Icon, LinkButton, Row, Text } from '../../components/index.js';
import { useServices, useSessionState } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';

/** The `serverUrl` of a form from useSignedOutForm. A known address takes one line until the user changes it. */
export function ServerAddressField() {
  const styles = useStyles();
  const { isServerUrlEditable } = useServices();
  const { serverUrl } = useSessionState();
  const [isEditing, setIsEditing] = useState(!serverUrl);
  if (!isServerUrlEditable) return null;

  if (isEditing) {
    return (
      <FormTextField
        name="serverUrl"
        label="Server address"
        hint="Your Admin has it"
        placeholder="https://sales.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <Row justify="center">
      <Icon name="server" size={16} tone="secondary" />
      <Text variant="caption" numberOfLines={1} style={styles.address}>
        {serverUrl.replace(/^https:\/\//, '')}
      </Text>
      <LinkButton title="Change server" onPress={() => setIsEditing(true)} />
    </Row>
  );
}

const useStyles = createStyles(() => ({ address: { flexShrink: 1 } }));
