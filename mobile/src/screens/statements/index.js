export const statementScreens = [];
