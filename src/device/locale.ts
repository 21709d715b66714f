export interface Locale {
  /** BCP 47 tags such as `es-MX`, the preferred one first. */
  languages(): readonly string[];
  /** An IANA name such as `Asia/Kolkata`. */
  timezone(): string;
}
