import { expect } from '@playwright/test';

export const getCodeSheet = (page) => page.getByRole('dialog', { name: 'Manager’s code' });

export async function askForCode(page) {
  await getCodeSheet(page)
    .getByRole('button', { name: /^(Ask for a code|New request)$/ })
    .click();
  await expect(getCodeSheet(page)).toContainText('Waiting for a Manager');
}

/** Issues the company's newest request as its Manager, through the API. Returns the code. */
export async function issueLatestCode(company) {
  const { id } = (await company.listRecords('otpRequests', { where: "state = 'pending'" })).at(-1);
  const managerApi = await company.getApi(company.manager);
  return (await managerApi.post('/otp/issue', { id })).body.code;
}

export async function enterCode(page, code) {
  await getCodeSheet(page).getByRole('textbox', { name: 'Code' }).fill(code);
  await getCodeSheet(page).getByRole('button', { name: 'Verify' }).click();
}

/** Takes the open code sheet from the request to the verified code. */
export async function approveWithCode(page, company) {
  await askForCode(page);
  await enterCode(page, await issueLatestCode(company));
}
