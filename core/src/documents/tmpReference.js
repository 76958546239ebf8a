import { renderNotice } from './blocks.js';

/** The fact that matches a final document to paper given out under its TMP number. */
export function getTmpReferenceFact({ number, tmpNumber }) {
  return ['Issued as', tmpNumber !== number && tmpNumber];
}

export function renderTmpNotice({ number, tmpNumber }) {
  return number === tmpNumber && renderNotice('Temporary number.', 'The final document will quote it.');
}
