import { useToast } from '../../hooks/index.js';
import { Icon } from '../base/Icon.js';
import { ListRow } from '../data/ListRow.js';
import { Sheet } from './Sheet.js';

/** A menu. `actions` is `[{ icon, title, subtitle, isDestructive, onPress }]`; falsy entries are skipped. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const toast = useToast();

  async function runAction(onPress) {
    onClose();
    try {
      await onPress();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
      {actions.filter(Boolean).map(({ icon, title, subtitle, isDestructive, onPress }) => (
        <ListRow
          key={title}
          leading={icon && <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />}
          title={title}
          subtitle={subtitle}
          hasChevron={false}
          onPress={() => runAction(onPress)}
        />
      ))}
    </Sheet>
  );
}
