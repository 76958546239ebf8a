import { IMPORT_KINDS } from '@roadtill/core';
import { Avatar, ListCard, ListRow, Screen, Section } from '../../components/index.js';
import { OfflineNotice } from '../account/index.js';
import { KIND_DETAILS } from './labels.js';

export function ImportScreen({ navigation }) {
  return (
    <Screen>
      <OfflineNotice activity="Importing" />
      <Section
        title="What do you want to import?"
        description="Bring in a CSV file or an Excel workbook. If you are moving in, work from the top down."
      >
        <ListCard>
          {Object.entries(KIND_DETAILS).map(([kind, { icon, summary }]) => (
            <ListRow
              key={kind}
              leading={<Avatar icon={icon} />}
              title={IMPORT_KINDS[kind].label}
              subtitle={summary}
              onPress={() => navigation.navigate('ImportFile', { kind })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
