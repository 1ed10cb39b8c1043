import { getLocalDay } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import moment from 'moment';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useTodayStore = create<Day>(() => getLocalDay(Date.now()));

/** Returns today in the device's time zone, and renders again when midnight passes. */
export function useToday(): Day {
  return useTodayStore();
}

/** Checks the day at every full minute and on resume. Returns the function that stops it. */
export function followToday(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateToday(): void {
    useTodayStore.setState(getLocalDay(Date.now()));
    clearTimeout(timer);
    timer = setTimeout(updateToday, moment().endOf('minute').diff(moment()) + 1);
  }
  updateToday();
  const subscription = AppState.addEventListener('change', updateToday);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
