export const LIMITS = {
  name: 200,
  email: 254,
  answer: 2_000,
  textToSign: 20_000,
  /** Characters of SVG path data in a drawn signature. */
  drawing: 16_000,
  fields: 50,
  options: 100,
  page: 500,
  requestBytes: 1024 * 1024,
  importBytes: 10 * 1024 * 1024,
} as const;
