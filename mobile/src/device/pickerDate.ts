import moment from 'moment';

const DAY_FORMAT = moment.HTML5_FMT.DATE;

/** Returns the start of `day` in the device's time zone, which is the zone that the picker shows. */
export function convertDayToDate(day: string): Date {
  return moment(day, DAY_FORMAT).toDate();
}

export function convertDateToDay(date: Date): string {
  return moment(date).format(DAY_FORMAT);
}
