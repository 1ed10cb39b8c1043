import { createStore } from 'zustand';

/** Whether a drag gesture is in progress anywhere in the app. */
export const dragActivityStore = createStore(() => ({ isDragging: false }));

export function setDragActive(isDragging: boolean): void {
  dragActivityStore.setState({ isDragging });
}
