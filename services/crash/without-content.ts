/** A place in the bundle, as Hermes writes it: `at draw (address at index.android.bundle:1:2345)`. */
const FRAME = /^\s+at .*:\d+:\d+\)?$/;
const CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;

/** An error's kind and stack. Its message and fields are left behind, since they can quote a product or a store. */
export function withoutContent(thrown: unknown): Error {
  const isError = thrown instanceof Error;
  const kind = isError && CLASS_NAME.test(thrown.name) ? thrown.name : 'Error';
  const stack = isError ? (thrown.stack ?? '').replace(`: ${thrown.message}`, '') : '';
  const frames = stack.split('\n').filter((line) => FRAME.test(line));
  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...frames].join('\n') });
}
