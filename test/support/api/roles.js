// The tables repeat the roles instead of importing core's, so that a change there fails a test.
export const ADMIN = ['admin'];
export const MANAGERS = ['manager', 'admin'];
export const USERS = ['rep', 'manager', 'admin'];
