export const PRODUCT_COLUMNS = [
  { title: 'SKU', sql: 'product_id', lookup: 'productSku' },
  { title: 'Product', sql: 'product_id', lookup: 'productName' },
];

export const USER_COLUMN = { title: 'By', sql: 'user_id', lookup: 'userName' };
