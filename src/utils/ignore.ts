/** For `catch`, where the work is tried again anyway or its failure changes nothing. */
export function ignore(): void {}
