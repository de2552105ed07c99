// A phone's screen reader goes by where rows are drawn. See the web twin.
export function keepRowsInOrder() {}
