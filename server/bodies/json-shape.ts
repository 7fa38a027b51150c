import { RequestRefusal } from '@/server/request-refusal';

/** Parsing costs by these, not by bytes. The largest push has 20,000 changes of some 40 values, nested 4 deep. */
const MOST = { depth: 16, containers: 150_000, values: 1_000_000, namesInObject: 200, keyOrders: 200_000 };

const HASH_PRIME = 16_777_619;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = Buffer.from('"\\,:{}[]');

function tooMany(most: number, what: string): RequestRefusal {
  return new RequestRefusal(413, 'too_large', `A JSON body holds at most ${most} ${what}.`);
}

/** Refuses a body that would take long or much memory to parse, in one pass that builds nothing. */
export function checkJsonShape(json: Buffer): void {
  const namesAtDepth = new Int32Array(MOST.depth + 1);
  const orderAtDepth = new Int32Array(MOST.depth + 1);
  const orders = new Set<number>();
  let depth = 0;
  let containers = 0;
  let values = 0;
  let textHash = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      textHash = 0;
      while (++at < json.length && json[at] !== QUOTE) {
        if (json[at] === BACKSLASH) at++;
        textHash = Math.imul(textHash ^ (json[at] ?? 0), HASH_PRIME);
      }
    } else if (byte === COMMA) {
      if (++values > MOST.values) throw tooMany(MOST.values, 'values');
    } else if (byte === COLON) {
      const names = (namesAtDepth[depth] ?? 0) + 1;
      namesAtDepth[depth] = names;
      if (names > MOST.namesInObject) throw tooMany(MOST.namesInObject, 'keys in one object');
      const order = Math.imul((orderAtDepth[depth] ?? 0) ^ textHash, HASH_PRIME) + names;
      orderAtDepth[depth] = order;
      // The engine builds a class for each new start of a list of keys.
      if (orders.add(order >> 2).size > MOST.keyOrders) throw tooMany(MOST.keyOrders, 'orders of keys');
    } else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
      if (++depth > MOST.depth) throw tooMany(MOST.depth, 'levels of nesting');
      if (++containers > MOST.containers) throw tooMany(MOST.containers, 'objects and lists');
      namesAtDepth[depth] = 0;
      orderAtDepth[depth] = 0;
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) {
      // The parser stops at the end of the first value, or refuses what follows it.
      if (--depth <= 0) return;
    }
  }
}
