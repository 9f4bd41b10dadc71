/** A rejection handler for work whose failure changes no outcome. */
export function ignoreError() {}

/** Returns enqueue(task), which runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
