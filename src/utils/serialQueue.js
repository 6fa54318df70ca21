/**
 * Returns `enqueue(task)`, which starts the async `task` once all earlier
 * tasks have settled and returns its result.
 */
export const createSerialQueue = () => {
  let lastTaskSettled = Promise.resolve();
  return (task) => {
    const result = lastTaskSettled.then(task);
    lastTaskSettled = result.catch(() => {});
    return result;
  };
};
