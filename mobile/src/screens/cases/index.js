export const caseScreens = [];
