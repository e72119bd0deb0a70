/** Pauses the next call of a real method, so that a test can act while it is under way. */
export function hold(target, method) {
  const real = target[method];
  let release;
  const released = new Promise(resolve => (release = resolve));
  const reached = new Promise(resolve => {
    target[method] = async (...args) => {
      target[method] = real;
      resolve(args);
      await released;
      return real.apply(target, args);
    };
  });
  return { reached, release };
}
