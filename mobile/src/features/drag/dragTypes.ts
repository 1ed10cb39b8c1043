export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The finger within the `DragArea`, and its distance from where it went down. */
export interface DragPointer extends Point {
  translation: Point;
}

export interface Lift<Item> {
  /** Distinguishes consecutive lifts of one item. */
  id: number;
  item: Item;
  /** The pressed view within the `DragArea`, at the moment of the lift. */
  frame: Point & Size;
  areaSize: Size;
  /** True from the release until the item has settled. */
  isReleased: boolean;
}

export interface Release {
  /** Where the item's top left corner settles. With null, the item fades out where it is. */
  destination: Point | null;
}
