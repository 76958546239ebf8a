/** The editor that corrects each type of failed operation. It receives `fixOperationId`. */
export const FIX_SCREENS_BY_TYPE = {
  'order.draft': 'OrderEditor',
  'order.confirm': 'OrderEditor',
  'payment.record': 'PaymentEditor',
  'return.record': 'ReturnEditor',
  'customer.save': 'CustomerEditor',
  'product.save': 'ProductEditor',
  'listedGroup.save': 'ListedGroupEditor',
  'promotion.save': 'PromotionEditor',
  'stock.receive': 'StockEditor',
  'stock.transfer': 'StockEditor',
  'stock.count': 'StockEditor',
  'stock.writeOff': 'StockEditor',
  'dayClose.submit': 'DayCloseEditor',
};
