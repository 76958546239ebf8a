// `publicUrl` comes from the server's settings. A request's Host header could point the link at another site.
function buildInstructions({ user, code, publicUrl }) {
  const query = new URLSearchParams({ email: user.email, code });
  const serverAddress = publicUrl ?? 'ask your Admin, if the app needs it';
  return [
    'Open the Roadtill app, tap “Enter a code from an e-mail”, and choose your password with:',
    `  Code: ${code}\n  E-mail: ${user.email}\n  Server address: ${serverAddress}`,
    ...(publicUrl ? [`Or choose it in a browser:\n${publicUrl}/portal/set-password?${query}`] : []),
  ];
}

/** `details` is `{ user, code, validity, publicUrl }`, where `validity` is a duration in words. */
export function buildInvitationMail(details, { admin, companyName }) {
  const paragraphs = [
    `Hello ${details.user.displayName},`,
    `${admin.displayName} has invited you to ${companyName} on Roadtill.`,
    ...buildInstructions(details),
    `The code works once, for ${details.validity}.`,
  ];
  return { to: details.user.email, subject: `Join ${companyName} on Roadtill`, text: paragraphs.join('\n\n') };
}

export function buildResetMail(details) {
  const paragraphs = [
    `Hello ${details.user.displayName},`,
    'Someone asked to reset your Roadtill password. If it was not you, ignore this e-mail and nothing changes.',
    ...buildInstructions(details),
    `The code works once, for ${details.validity}.`,
  ];
  return { to: details.user.email, subject: 'Reset your Roadtill password', text: paragraphs.join('\n\n') };
}
