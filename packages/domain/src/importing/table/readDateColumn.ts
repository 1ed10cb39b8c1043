import { compact, uniq } from 'es-toolkit';
import type { Day } from '../../model/base';
import { DATE_ORDERS, parseDayReadings, type DateOrder, type DayReadings } from './parseDay';

/** A date whose column does not show whether the day or the month comes first. */
export interface AmbiguousDate {
  text: string;
  readings: DayReadings;
}

export interface DateColumn {
  /** Returns one day for a date, none for other text, and two while the order is unknown. */
  listDays(text: string): Day[];
  ambiguousDate: AmbiguousDate | undefined;
}

function listDistinctDays(readings: DayReadings): Day[] {
  return uniq(compact(Object.values(readings)));
}

/** A value such as 25/05/2027 decides the order of all `texts`. Otherwise `chosenOrder` does. */
export function readDateColumn(texts: string[], chosenOrder: DateOrder | undefined): DateColumn {
  const dates = uniq(compact(texts)).map(text => ({ text, readings: parseDayReadings(text) }));
  const validDates = dates.filter(({ readings }) => listDistinctDays(readings).length > 0);
  const possibleOrders = DATE_ORDERS.filter(order =>
    validDates.every(({ readings }) => readings[order]),
  );
  const provenOrder = possibleOrders.length === 1 ? possibleOrders[0] : undefined;
  const order = provenOrder ?? chosenOrder;

  const daysByText = new Map(
    validDates.map(({ text, readings }) => {
      const day = order && readings[order];
      return [text, day ? [day] : listDistinctDays(readings)];
    }),
  );
  return {
    listDays: text => daysByText.get(text) ?? [],
    ambiguousDate: provenOrder
      ? undefined
      : validDates.find(({ readings }) => listDistinctDays(readings).length > 1),
  };
}
