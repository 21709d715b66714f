/** Joins the parts that are there: "Arcus · Priya Nair". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
