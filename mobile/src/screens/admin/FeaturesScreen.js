import { FEATURE_LABELS, FEATURES, ROLE_LABELS, ROLES } from '@roadtill/core';
import { useRef } from 'react';
import { View } from 'react-native';
import { Checkbox, ListCard, Screen, Stack, Text } from '../../components/index.js';
import { useToast } from '../../hooks/index.js';
import { useClient, useCompany } from '../../store/index.js';
import { createStyles, useTheme } from '../../theme/index.js';

const FEATURE_DESCRIPTIONS = {
  orders: 'Make, edit, deliver and cancel orders',
  returns: 'Take goods back with a credit note',
  payments: 'Record payments and apply credit',
  statements: 'Make and share statements of account',
  foc: 'Add free units to an order',
  routes: 'Plan routes and check in at stops',
  cases: 'Log and follow up service cases',
  customerEdit: 'Add customers and change their details',
};

/** Returns `setAccess(feature, role, isOn)`. Each change waits for the last, so quick taps never undo each other. */
function useSetAccess(companyId) {
  const client = useClient();
  const toast = useToast();
  const lastSaveRef = useRef(Promise.resolve());

  function saveAccess(feature, role, isOn) {
    const currentRoles = client.preview([]).records.get('companies', companyId).featureRoles[feature];
    const roles = ROLES.filter((other) => (other === role ? isOn : currentRoles.includes(other)));
    return client.commit([{ type: 'feature.set', payload: { feature, roles } }]);
  }

  return function setAccess(feature, role, isOn) {
    lastSaveRef.current = lastSaveRef.current.then(() => saveAccess(feature, role, isOn)).catch(toast.showError);
  };
}

export function FeaturesScreen() {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { id, featureRoles } = useCompany();
  const setAccess = useSetAccess(id);

  return (
    <Screen>
      <Text variant="small" tone="secondary">
        Untick a feature to hide it from a role. Each change is saved at once, and reaches a phone at its next sync.
      </Text>
      <ListCard>
        <View style={styles.row}>
          <Text variant="captionStrong" style={styles.name}>
            Feature
          </Text>
          {ROLES.map((role) => (
            <Text key={role} variant="badge" align="center" maxFontSizeMultiplier={1} style={styles.cell}>
              {ROLE_LABELS[role]}
            </Text>
          ))}
        </View>
        {FEATURES.map((feature) => (
          <View key={feature} style={styles.row}>
            <Stack gap={0} style={styles.name}>
              <Text variant="label">{FEATURE_LABELS[feature]}</Text>
              {isWide && <Text variant="caption">{FEATURE_DESCRIPTIONS[feature]}</Text>}
            </Stack>
            {ROLES.map((role) => (
              <View key={role} style={styles.cell}>
                <Checkbox
                  isLabelHidden
                  label={`${FEATURE_LABELS[feature]} for ${ROLE_LABELS[role]}`}
                  value={featureRoles[feature].includes(role)}
                  onChange={(isOn) => setAccess(feature, role, isOn)}
                />
              </View>
            ))}
          </View>
        ))}
      </ListCard>
      <Text variant="caption">An Admin always keeps the Admin panel.</Text>
    </Screen>
  );
}

const useStyles = createStyles(({ isNarrow, isWide }) => {
  const phoneCellWidth = isNarrow ? 54 : 64;
  return {
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 16,
      paddingRight: isNarrow ? 4 : 10,
      paddingVertical: isWide ? 8 : 4,
    },
    name: { flex: 1 },
    cell: { width: isWide ? 100 : phoneCellWidth },
  };
});
