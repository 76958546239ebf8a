import { useDialogs, useToast } from '../../../hooks/index.js';

/** Returns `reportInvitation(user, isMailed)`, which tells the Admin whether the invitation left the server. */
export function useInvitationReport() {
  const toast = useToast();
  const { confirm } = useDialogs();

  return function reportInvitation({ displayName, email }, isMailed) {
    if (isMailed) return toast.showSuccess(`Invitation sent to ${email}`);
    return confirm({
      title: 'The invitation was not sent',
      message: `The server could not send e-mail. Set a password for ${displayName} instead, or try again once its mail settings are fixed.`,
      confirmTitle: 'OK',
      cancelTitle: null,
    });
  };
}
