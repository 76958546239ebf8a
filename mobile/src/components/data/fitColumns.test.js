import { fitColumns } from './fitColumns.js';

const COLUMNS = [
  { title: 'Customer', flex: 3, render: ({ name }) => name },
  { title: 'Total', align: 'right', render: ({ total }) => total },
];

function fitTotal(total, availableWidth) {
  return fitColumns(COLUMNS, [{ name: 'Corner Pantry', total }], { availableWidth, characterWidth: 10 });
}

test('columns whose figures fit are left as they are', () => {
  expect(fitTotal('$12.00', 400)).toEqual(COLUMNS);
});

test('a column widens to hold its longest figure', () => {
  expect(fitTotal('$98,482,335.52', 400)[1].width).toBe(140);
});

test('there is no table when the figures leave too little room for text', () => {
  expect(fitTotal('$98,482,335.52', 200)).toBeUndefined();
});
