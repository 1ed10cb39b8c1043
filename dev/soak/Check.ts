/** The result of testing one invariant. */
export interface Check {
  name: string;
  checkedCount: number;
  violations: unknown[];
}

export function checkEach<Item>(
  name: string,
  items: Item[],
  isValid: (item: Item) => boolean,
): Check {
  return { name, checkedCount: items.length, violations: items.filter(item => !isValid(item)) };
}

export function hasViolations(check: Check): boolean {
  return check.violations.length > 0;
}
