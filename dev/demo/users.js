export const DEMO_PASSWORD = 'van-sales-demo';

function defineUser(mailbox, displayName, description, fields) {
  return { email: `${mailbox}@alderbay.example`, displayName, description, ...fields };
}

/** The test logins. `vanNumber` assigns that van and its cash journal. */
export const DEMO_USERS = {
  rep: defineUser('rep', 'Maya Okafor', 'Sales Rep, Van 1', { role: 'rep', vanNumber: 1 }),
  rep2: defineUser('rep2', 'Tomás Rivera', 'Sales Rep, Van 2', { role: 'rep', vanNumber: 2 }),
  rep3: defineUser('rep3', 'Lena Fischer', 'Sales Rep, Van 3', { role: 'rep', vanNumber: 3 }),
  newRep: defineUser('newrep', 'Sam Whitlock', 'New rep, no signature', { role: 'rep', vanNumber: 3, isNew: true }),
  manager: defineUser('manager', 'Priya Nair', 'Manager', { role: 'manager' }),
  csr: defineUser('csr', 'Jonah Reed', 'Customer service', { role: 'manager', csr: true }),
  admin: defineUser('admin', 'Grace Lindqvist', 'Admin', { role: 'admin' }),
};

/** The reps who drive a round every day. */
export const DRIVER_KEYS = ['rep', 'rep2', 'rep3'];
