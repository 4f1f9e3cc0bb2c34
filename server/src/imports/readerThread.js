// Starting a thread takes longer than reading most files, so one is kept between an import's steps.
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@punchline/rules/time';

const WORKER = new URL('./worker.js', import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 1024 };
const KEPT_FOR = 2 * MINUTE;

let spare = null;
let retirement;

function takeSpare() {
  const reader = spare;
  spare = null;
  clearTimeout(retirement);
  return reader;
}

function keepAsSpare(reader) {
  const retire = () => takeSpare()?.worker.terminate();
  retire();
  spare = reader;
  reader.worker.unref();
  retirement = setTimeout(retire, KEPT_FOR).unref();
}

function startReader() {
  const crash = new AbortController();
  const worker = new Worker(WORKER, { resourceLimits }).on('error', (error) => crash.abort(error));
  return { worker, crashed: crash.signal };
}

/** Lends `use` a `{ worker, crashed }` of its own. A thread left in mid-file is never used again. */
export async function withReaderThread(use) {
  const reader = takeSpare() ?? startReader();
  reader.worker.ref();
  try {
    const result = await use(reader);
    keepAsSpare(reader);
    return result;
  } catch (error) {
    reader.worker.terminate();
    throw error;
  }
}
