/** A running attempt, as `produce` sees it. */
export interface Attempt<Shown> {
  /** Shows her part of the result while the record is still pending. */
  show(fields: Shown): void;
  /** Aborted when the result is no longer wanted. Hand it to the model. */
  signal: AbortSignal;
}

interface AttemptedRecord<Shown> {
  /** Returns false, and writes nothing, if the attempt is no longer wanted. */
  write(fields: Shown): Promise<boolean>;
  isWanted(): Promise<boolean>;
  /** Calls `wake` when the record may have changed. Returns what stops that. */
  watch(wake: () => void): () => void;
}

/** Runs `produce`, and tells it to stop once its record is deleted or begun again. */
export async function runAttempt<Shown, Result>(
  record: AttemptedRecord<Shown>,
  produce: (attempt: Attempt<Shown>) => Promise<Result>,
): Promise<Result> {
  const unwanted = new AbortController();
  let steps = Promise.resolve();
  // A step that fails loses only a preview: the result itself is written afterwards.
  const inOrder = (step: () => Promise<boolean>): void => {
    steps = steps.then(step).then(
      (wanted) => (wanted ? undefined : unwanted.abort()),
      () => undefined,
    );
  };
  const unwatch = record.watch(() => inOrder(record.isWanted));
  try {
    return await produce({ show: (fields) => inOrder(() => record.write(fields)), signal: unwanted.signal });
  } finally {
    unwatch();
    await steps;
  }
}
