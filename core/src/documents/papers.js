/** The page sizes that a document can be printed on. A roll printer's driver expects pages of a fixed length too. */
export const PAPERS = {
  a4: { label: 'A4 page', widthMm: 210, heightMm: 297, marginMm: 16 },
  roll: { label: '80 mm roll', widthMm: 80, heightMm: 297, marginMm: 4 },
};
