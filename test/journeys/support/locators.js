// `scope` is a page or a locator. A string `name` matches any part of the accessible name.

export const getButton = (scope, name) => scope.getByRole('button', { name });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name });

export const getTitle = (scope) => scope.getByRole('heading', { level: 1 });

/** Screens under the top one stay mounted, so their text has to be filtered out. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });
