// The headings of each field, in tiers from the most to the least specific. Two columns in one tier are ambiguous.
// Letter case, accents, spaces and punctuation are ignored, and "#", "no", "nr" and "num" all mean "number".

const CUSTOMER_CODES =
  'customer code, customer number, account number, account code, account reference, client code, customer ref, a/c';
const SKUS = [
  'sku, product sku, item sku, variant sku',
  'internal reference, default code, item code, product code, stock code, item number, product number, part number, article number',
  'code, reference, ref',
  'product id, item id',
];
const CURRENCIES = ['currency, currency code'];

/** A yes under one of these headings means that the field is false. */
export const NEGATED_HEADINGS = {
  taxable: 'tax exempt, vat exempt, exempt, tax free, non taxable, zero rated',
  active: 'discontinued, inactive, archived, disabled, blocked',
};

/** Beside one of these columns an invoice's total is not what is due, so the last tier of `amount` is not matched. */
export const SETTLEMENT_HEADINGS = 'paid, amount paid, paid amount, invoice amount paid, payments, received';

export const HEADINGS = {
  customers: {
    code: [`code, ${CUSTOMER_CODES}`, 'reference, ref, internal reference', 'customer id, client id', 'account', 'id'],
    name: [
      'name, customer name, client name, account name, shop name, store name, outlet name',
      'display name, customer display name',
      'company name, business name',
      'customer, client, shop, outlet',
      'company',
      'contact name, full name',
    ],
    phone: [
      'phone, phone number, telephone, telephone number, tel, main phone',
      'work phone, billing phone, contact number, phone numbers, phone 1',
      'mobile, mobile number, mobile phone, cell, cell phone',
    ],
    creditLimit: ['credit limit, credit limit amount', 'limit'],
    termsDays: [
      'terms days, payment terms days, credit days',
      'terms, payment terms, customer payment terms, credit terms',
    ],
    lat: ['latitude, lat, geo latitude, gps latitude'],
    lng: ['longitude, lng, lon, long, geo longitude, gps longitude'],
    currency: CURRENCIES,
  },
  products: {
    sku: [...SKUS, 'id'],
    name: [
      'name, product name, item name, product/service name',
      'display name, product, item, title',
      'description, item description, product description',
    ],
    uom: [
      'unit, uom, unit of measure, sales unit',
      'usage unit, stock uom, base unit of measure',
      'quantity per unit, pack, pack size',
    ],
    price: [
      'sales price, sale price, selling price, sell price, sales unit price, sales price/rate',
      'price, unit price, list price, price excl tax, price excl vat, price ex vat, net price',
      'rate, sales rate, selling rate, standard selling rate, variant price',
    ],
    taxable: ['taxable, is taxable, vatable, variant taxable', NEGATED_HEADINGS.taxable],
    active: ['active, is active, enabled', NEGATED_HEADINGS.active, 'status'],
    currency: CURRENCIES,
  },
  stock: {
    sku: [...SKUS, 'product, item'],
    qty: [
      'quantity, qty, counted, count, counted quantity, counted qty, quantity counted, qty counted, physical count, ' +
        'on hand, quantity on hand, qty on hand, stock on hand, stock, in stock, units in stock, opening stock',
    ],
    warehouse: ['warehouse, warehouse name, van'],
  },
  invoices: {
    customer: [
      CUSTOMER_CODES,
      'customer id, code',
      'customer, client, account',
      'customer name, contact name, company name, partner',
      'name',
    ],
    number: [
      'number, invoice number, inv number, document number, doc number, transaction number',
      'invoice, document',
      'reference, ref, ref number',
      'invoice id',
    ],
    date: ['invoice date, document date, issue date, transaction date, invoice/bill date', 'date', 'posting date'],
    dueDate: ['due date, date due, payment due date', 'due'],
    amount: [
      'amount due signed',
      'amount due, invoice amount due, due amount, balance due, open balance, open amount, outstanding, ' +
        'outstanding amount, amount outstanding, remaining amount, residual, still to pay, unpaid',
      // A balance can be a running one, so beside an amount it is ambiguous.
      'amount, total, invoice total, invoice amount, total amount, balance, opening balance',
    ],
    type: ['type, document type, transaction type'],
    status: ['status, state, invoice status', 'payment status'],
    currency: CURRENCIES,
  },
};

/** The parts of an address in the order in which they are joined. */
export const ADDRESS_PARTS = [
  'address, full address, street, street address, address 1, address line 1, street 1',
  'address 2, address line 2, street 2',
  'address 3, address line 3',
  'address 4, address line 4',
  'city, town',
  'state, region, province, county',
  'postcode, postal code, zip, zip code',
  'country',
];

/** A file can hold several addresses. The first prefix with a filled column is used, since vans go where goods do. */
export const ADDRESS_PREFIXES = ['delivery', 'shipping', 'sa', '', 'billing', 'po'];
