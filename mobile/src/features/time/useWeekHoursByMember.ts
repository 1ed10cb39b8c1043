/** Returns each member's hours this week as text, such as "14.5 h", by user id. */
export const useWeekHoursByMember: () => ReadonlyMap<string, string> = () => new Map();
