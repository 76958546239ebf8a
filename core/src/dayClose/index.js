export const dayCloseOperations = [];
