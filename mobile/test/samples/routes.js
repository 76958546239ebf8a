import { randomUUID } from 'node:crypto';
import { TEST_POSITION } from '../testServices.js';

export function addSamples(company) {
  const { managerId, repId, customerId } = company;
  const customerIds = [
    customerId,
    company.addCustomer({ name: 'Station Kiosk' }),
    company.addCustomer({ name: 'Hilltop Stores', ...TEST_POSITION }),
  ];
  const visitId = randomUUID();
  company.submit(managerId, 'route.publish', { repId, date: company.timestamp.slice(0, 10), customerIds });
  company.submit(repId, 'visit.checkIn', { id: visitId, customerId, position: TEST_POSITION });
  company.submit(repId, 'visit.checkOut', { id: visitId });
  company.submit(repId, 'visit.skip', { id: randomUUID(), customerId: customerIds[1], reason: 'Shop closed' });
}
