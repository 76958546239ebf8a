/** The localStorage key of the stand-ins' settings. */
export const SETTINGS_STORAGE_KEY = 'roadtill-dev';

/** Where the dev server lists the mail that it has sent. */
export const MAILBOX_PATH = '/dev-tools/mail';
