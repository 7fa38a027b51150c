/**
 * Turns a random UUID into one of version 7, which starts with the time. Rows made together then share index pages,
 * where random ids would make every large write touch the whole index. Nothing relies on the order.
 */
export function orderedId(randomUuid: string, now: number): string {
  const time = Math.max(0, now).toString(16).padStart(12, '0').slice(-12);
  // Joined, it is one flat string. V8 would keep a template's result as a tree of its parts, at four times the size.
  return [time.slice(0, 8), time.slice(8), `7${randomUuid.slice(15)}`].join('-');
}
