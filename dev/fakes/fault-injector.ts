type OperationKind = 'read' | 'write' | 'move' | 'remove';

/** Decides which storage operation fails. Fakes that share one injector share its numbering. */
export type FaultInjector = {
  /** Fails only the operation at `operationIndex`; the next one to run has index 0. */
  failAt: (operationIndex: number) => void;
  /** Simulates the end of the process: that operation stops halfway and no later one runs. */
  interruptAt: (operationIndex: number) => void;
  /** Fails every write until `reset`. */
  fillDisk: () => void;
  /** Fails every read until `reset`. */
  failReads: () => void;
  /** True once an injected fault has hit an operation. */
  hasTriggered: () => boolean;
  reset: () => void;
  /** Throws when the operation must fail, after `runPartially` has left its partial effect. */
  checkOperation: (kind: OperationKind, runPartially?: () => void) => void;
};

type Fault =
  | { type: 'fail' | 'interrupt'; operationIndex: number }
  | { type: 'diskFull' | 'failReads' };

export function createFaultInjector(): FaultInjector {
  let fault: Fault | null = null;
  let operationCount = 0;
  let hasTriggered = false;

  function setFault(nextFault: Fault | null): void {
    fault = nextFault;
    operationCount = 0;
    hasTriggered = false;
  }

  function isFaulty(activeFault: Fault, kind: OperationKind): boolean {
    if ('operationIndex' in activeFault) return operationCount === activeFault.operationIndex;
    return kind === (activeFault.type === 'diskFull' ? 'write' : 'read');
  }

  return {
    failAt: (operationIndex) => setFault({ type: 'fail', operationIndex }),
    interruptAt: (operationIndex) => setFault({ type: 'interrupt', operationIndex }),
    fillDisk: () => setFault({ type: 'diskFull' }),
    failReads: () => setFault({ type: 'failReads' }),
    hasTriggered: () => hasTriggered,
    reset: () => setFault(null),
    checkOperation: (kind, runPartially) => {
      if (fault === null) return;
      if (fault.type === 'interrupt' && hasTriggered) {
        throw new Error(`${kind} after the process was interrupted`);
      }
      const shouldFail = isFaulty(fault, kind);
      operationCount += 1;
      if (!shouldFail) return;
      hasTriggered = true;
      runPartially?.();
      throw new Error(
        fault.type === 'diskFull'
          ? 'write failed: ENOSPC (No space left on device)'
          : `${kind} failed: EIO (I/O error)`
      );
    },
  };
}
