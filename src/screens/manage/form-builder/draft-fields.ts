import { sharesKey, sharesLabel, type FormField } from '@anteroom/contract';

/** A field being edited. A new one has an id of the app's own until it is saved. */
export type DraftField = FormField & { isNew?: boolean };

export const toDesign = ({
  id,
  isNew,
  label,
  type,
  required,
  options,
  ocr_key,
  text,
}: DraftField) => ({
  id: isNew ? undefined : id,
  label,
  type,
  required,
  options,
  ocr_key,
  text,
});

export const isSameForm = (one: DraftField[], other: DraftField[]) =>
  JSON.stringify(one.map(toDesign)) === JSON.stringify(other.map(toDesign));

export function moved(fields: DraftField[], from: number, to: number) {
  const reordered = [...fields];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

export const withField = (fields: DraftField[], field: DraftField) =>
  fields.some(each => each.id === field.id)
    ? fields.map(each => (each.id === field.id ? field : each))
    : [...fields, field];

/** Another location's fields. One that this form already asks keeps its id, and so its column in exports. */
export function copiedOver(
  own: FormField[],
  source: FormField[],
): DraftField[] {
  const unclaimed = new Set(own);
  return source.map(field => {
    const same = [...unclaimed].find(
      each => sharesKey(each, field) || sharesLabel(each, field),
    );
    if (!same) return { ...field, isNew: true };
    unclaimed.delete(same);
    return { ...field, id: same.id };
  });
}
