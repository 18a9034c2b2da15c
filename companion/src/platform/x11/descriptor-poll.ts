import koffi from 'koffi';

export type PollHandle = ReturnType<typeof koffi.node.poll>;

/**
 * Calls `handleReady` from the event loop while `fileDescriptor` is ready. Its errors become uncaught exceptions:
 * koffi would keep them pending, and throw them from the next native call, whichever that is.
 */
export function startDescriptorPoll(
  fileDescriptor: number,
  events: { readable: boolean; writable?: boolean },
  handleReady: () => void,
): PollHandle {
  return koffi.node.poll(fileDescriptor, events, () => {
    try {
      handleReady();
    } catch (error) {
      setImmediate(() => {
        throw error;
      });
    }
  });
}
