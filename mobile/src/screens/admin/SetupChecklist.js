import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@roadtill/core';
import { Avatar, ListCard, ListRow, ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { useAllowedScreens } from '../../hooks/index.js';
import { useCompany, useRecordView, useUser } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';
import { listSetupSteps } from './setupSteps.js';

function Checklist({ company, user }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const allowedScreens = useAllowedScreens();
  const steps = listSetupSteps(company, useRecordView());
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const canOpen = (screen) => allowedScreens.has(screen) && (screen !== 'OrderEditor' || user.warehouseIds.length > 0);

  return (
    <ListCard>
      <Stack gap={8} style={styles.header}>
        <Row justify="space-between" wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            Get ready to sell
          </Text>
          <Text variant="caption">
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <ProgressBar value={doneCount / steps.length} label="Set-up progress" />
      </Stack>
      {steps.map(({ title, hint, isDone, screen }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={isDone ? 'Done' : hint}
          leading={
            isDone ? <Avatar size={32} icon="checkmark" /> : <Avatar size={32} tone="neutral" text={index + 1} />
          }
          onPress={!isDone && canOpen(screen) ? () => navigation.navigate(screen) : undefined}
        />
      ))}
      <ListRow
        title="Import from a spreadsheet"
        subtitle="Products, stock, customers and what they owe"
        leading={<Avatar size={32} tone="neutral" icon="cloud-upload" />}
        onPress={() => navigation.navigate('Import')}
      />
    </ListCard>
  );
}

/** Leads the Admin of a new company to its first sale. It renders nothing for other users, or after that sale. */
export function SetupChecklist() {
  const company = useCompany();
  const user = useUser();
  return isAdmin(user) && !company.hasInvoices ? <Checklist company={company} user={user} /> : null;
}

const useStyles = createStyles(() => ({ header: { padding: 16 } }));
