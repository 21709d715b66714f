/** Runs `work` again and again with a pause between, until the returned function is called and awaited. */
export function repeat(pauseMs: number, work: () => Promise<void>) {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= work().finally(() => (running = undefined));
  }, pauseMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
