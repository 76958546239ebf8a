import Papa from 'papaparse';

// The examples refer to each other and use whole amounts, so they import in this order in any currency.
const TEMPLATES = {
  customers: [
    ['Code', 'Name', 'Phone', 'Address', 'Credit limit', 'Terms (days)', 'Latitude', 'Longitude'],
    ['EXAMPLE-1', 'Example Mini Market', '(202) 555-0142', '12 Quay Street, Portside', 1500, 30, 38.9072, -77.0369],
    ['EXAMPLE-2', 'Example Café', '(202) 555-0177', '4 Mill Lane, Portside', 250, 7, '', ''],
  ],
  products: [
    ['SKU', 'Name', 'Unit', 'Price', 'Taxable', 'Active'],
    ['EXAMPLE-A', 'Example water, 24 × 500 ml', 'case', 9.5, 'Yes', 'Yes'],
    ['EXAMPLE-B', 'Example rice 5 kg', 'bag', 12.75, 'No', 'Yes'],
  ],
  stock: [
    ['SKU', 'Quantity'],
    ['EXAMPLE-A', 1200],
    ['EXAMPLE-B', 35],
  ],
  invoices: [
    ['Customer code', 'Number', 'Date', 'Due date', 'Amount due', 'Type'],
    ['EXAMPLE-1', 'A-1041', '2025-03-14', '2025-04-13', 1240, 'Invoice'],
    ['EXAMPLE-2', 'A-1057', '2025-03-20', '2025-03-27', 86, 'Invoice'],
    ['EXAMPLE-2', 'CR-112', '2025-03-24', '', 15, 'Credit'],
  ],
};

export function buildTemplateCsv(kind) {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(TEMPLATES[kind])}\r\n`;
}
