/** Watches the position, beginning with the one that the phone already has. */
export function watchFromNow(location, options, onFix) {
  let isWaiting = true;
  const stop = location.watch(options, fix => {
    isWaiting = false;
    onFix(fix);
  });
  location.current().then(
    fix => isWaiting && onFix(fix),
    () => {}, // The watch goes on looking.
  );
  return () => {
    isWaiting = false;
    stop();
  };
}
