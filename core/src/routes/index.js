export const routeOperations = [];
