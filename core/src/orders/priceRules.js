/** Returns the entries of a `priceHistory` or `taxRateHistory` that the device can have seen at its last pull. */
function listSeenVersions(context, history = []) {
  const laterVersions = history.filter(({ until }) => context.isUnseenChange(until));
  // Changes that were resent after a restore have lost their times, so any of them can precede a resent order.
  return context.operation.previousNumber ? laterVersions : laterVersions.slice(0, 1);
}

// A FOC line may be sent with a price of 0; it is stored at the list price, which is the value given away.
function matchesTerms(line, { price, taxable }) {
  return line.foc
    ? line.unitPrice === price || line.unitPrice === 0
    : line.unitPrice === price && line.taxable === taxable;
}

function resolveSignedPrice(context, line, signedLine) {
  if (matchesTerms(line, { price: signedLine.unitPrice, taxable: signedLine.taxable })) return signedLine.unitPrice;
  const price = context.formatters.formatPrice(signedLine.unitPrice);
  context.refuseUnlessOverridden(
    'price_mismatch',
    `${signedLine.name} was signed at ${price}, and keeps that price and its tax.`,
  );
  return line.unitPrice;
}

function resolveListPrice(context, line) {
  const product = context.getRequired('products', line.productId);
  if (product.active && matchesTerms(line, product)) return product.price;

  const { formatPrice } = context.formatters;
  const terms = `${formatPrice(product.price)}, ${product.taxable ? 'taxable' : 'not taxable'}`;
  const status = product.active ? `is now listed at ${terms}` : 'is no longer sold';
  const seenVersion = listSeenVersions(context, product.priceHistory).find(
    (version) => version.active && matchesTerms(line, version),
  );
  if (seenVersion) {
    context.addFlag('price', `${product.name} was sold at ${formatPrice(seenVersion.price)} and ${status}.`);
    return seenVersion.price;
  }
  context.refuseUnlessOverridden(product.active ? 'price_mismatch' : 'product_inactive', `${product.name} ${status}.`);
  return line.unitPrice;
}

/** Checks each line against its signed price, or else the list price. Returns the lines to store. */
export function checkLinePrices(context, lines, signedLinesById) {
  return lines.map((line) => {
    const signedLine = signedLinesById.get(line.id);
    const unitPrice =
      signedLine?.productId === line.productId
        ? resolveSignedPrice(context, line, signedLine)
        : resolveListPrice(context, line);
    return unitPrice === line.unitPrice ? line : { ...line, unitPrice };
  });
}

export function checkTaxRate(context, taxRate, signedOrder) {
  const expectedRate = signedOrder ? signedOrder.taxRate : context.company.taxRate;
  if (taxRate === expectedRate) return;
  const { formatPercent } = context.formatters;
  const seenVersions = listSeenVersions(context, context.company.taxRateHistory);
  if (!signedOrder && seenVersions.some((version) => version.taxRate === taxRate)) {
    context.addFlag(
      'price',
      `It was taxed at ${formatPercent(taxRate)}; the rate is now ${formatPercent(expectedRate)}.`,
    );
  } else {
    const message = `The tax rate for this order is ${formatPercent(expectedRate)}, not ${formatPercent(taxRate)}.`;
    context.refuseUnlessOverridden('tax_mismatch', message);
  }
}
