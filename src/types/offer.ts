/** Something that a message offers to do about itself, such as Undo. */
export interface Offer {
  label: string;
  onPress: () => void;
}
