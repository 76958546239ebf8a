export const caseOperations = [];
