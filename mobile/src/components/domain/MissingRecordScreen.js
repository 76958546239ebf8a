import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../feedback/EmptyState.js';
import { Screen } from '../layout/Screen.js';

/** For an address that names a record this device does not have. `noun` is lower case, such as "customer". */
export function MissingRecordScreen({ noun }) {
  const navigation = useNavigation();
  return (
    <Screen width="full">
      <EmptyState
        icon="help-circle"
        tone="neutral"
        title={`This ${noun} isn’t here`}
        message="The link may be wrong, or it has not synced to this device yet."
        action={{ title: 'Go back', kind: 'secondary', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
