export function sendPdf(response, baseName, bytes) {
  // `attachment` keeps only what follows the last path separator, and a number such as "INV/2027/1" has some.
  response.attachment(`${baseName.replace(/[/\\]/g, '-')}.pdf`).send(bytes);
}
