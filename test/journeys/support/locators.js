import { expect } from '@playwright/test';

// `scope` is a page or a locator. Screens under the top one stay mounted, so text and labels are filtered to the visible.

/** A string `name` must equal the accessible name. Use a RegExp to match a part. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name });

export const getField = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const getTitle = (scope) => scope.getByRole('heading', { level: 1 });

export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export function expectSyncStatus(page, status) {
  return expect(getButton(page, `Sync status: ${status}`)).toBeVisible();
}
