import { ActionSheet, IconButton } from '../../components/index.js';
import { useAsyncPress, useDisclosure } from '../../hooks/index.js';
import { useVisitActions } from './visit/useVisitActions.js';

/** The actions for a stop that is still to be visited today. */
export function StopMenu({ customer }) {
  const menu = useDisclosure();
  const { checkInAndOpen, skipStop, getMapsLink } = useVisitActions();
  const openMaps = getMapsLink(customer);
  const { handlePress, isBusy } = useAsyncPress(() => checkInAndOpen(customer));

  return (
    <>
      <IconButton
        icon={isBusy ? 'hourglass' : 'ellipsis-horizontal'}
        tone="secondary"
        size={20}
        label={`Actions for ${customer.name}`}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        title={customer.name}
        onClose={menu.close}
        actions={[
          { icon: 'location', title: 'Check in', onPress: handlePress },
          openMaps && { icon: 'navigate', title: 'Open in maps', onPress: openMaps },
          { icon: 'play-skip-forward', title: 'Skip this stop', onPress: () => skipStop(customer) },
        ]}
      />
    </>
  );
}
