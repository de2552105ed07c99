const comesBefore = (first, second) =>
  first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING;

/**
 * FlashList reuses a cell without moving it in the page, and Tab and screen readers follow the
 * page's order. Moving a cell would take its focus, so the others are put around that one.
 */
export function keepRowsInOrder(list) {
  const cells = [...list.getScrollableNode().querySelectorAll('[data-row]')]
    .sort((first, second) => first.dataset.row - second.dataset.row)
    .map((row) => row.parentElement);
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);

  for (let place = fixed + 1; place < cells.length; place += 1) {
    if (comesBefore(cells[place], cells[place - 1])) cells[place - 1].after(cells[place]);
  }
  for (let place = fixed - 1; place >= 0; place -= 1) {
    if (comesBefore(cells[place + 1], cells[place])) cells[place + 1].before(cells[place]);
  }
}
