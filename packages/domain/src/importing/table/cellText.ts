/** Text that a spreadsheet would evaluate as a formula, or convert to a number or a date. */
const CONVERTIBLE_TEXT = /^'*([=+\-@]|\d[\d\s.,/:%eE+-]*$)/;

/** A quoted item, or the text up to the next separator. */
const LIST_ITEM = /\s*"((?:[^"]|"")*)"\s*(?=[,;\n]|$)|[^,;\n]+/g;

/** Adds the apostrophe that makes a spreadsheet keep `text` as it is. */
export function escapeCellText(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCellText`. */
export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && CONVERTIBLE_TEXT.test(cell) ? cell.slice(1) : cell;
}

/** Joins `items` with commas, and quotes those that contain a separator or a quote. */
export function formatCellList(items: string[]): string {
  return items
    .map(item => (/[",;\n]/.test(item) ? `"${item.replace(/"/g, '""')}"` : item))
    .join(', ');
}

/** The inverse of `formatCellList`. Semicolons and line breaks also separate items. */
export function parseCellList(cell: string): string[] {
  return [...cell.matchAll(LIST_ITEM)]
    .map(([item, quotedItem]) => (quotedItem?.replace(/""/g, '"') ?? item).trim())
    .filter(item => item !== '');
}

/** Pads `1.125` to `1.1250`, so that no region reads its point as a thousands separator. */
export function disambiguateDecimal(decimal: string): string {
  return /\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;
}
