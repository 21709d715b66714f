export interface Random {
  /** A version 4 UUID from the system's secure generator. */
  uuid(): string;
}
