import { useTheme } from '../../theme/index.js';
import { Button } from './Button.js';
import { IconButton } from './IconButton.js';

/** For a Screen's `actions`: an icon on a phone, a titled button in the wide layout. */
export function HeaderAction({ icon, title, onPress, kind = 'secondary', disabled }) {
  const { isWide } = useTheme();
  const sharedProps = { icon, onPress, disabled };
  if (isWide) return <Button size="small" kind={kind} title={title} {...sharedProps} />;
  return <IconButton label={title} tone={kind === 'primary' ? 'link' : 'default'} {...sharedProps} />;
}
