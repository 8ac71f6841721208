import type { Page } from '@playwright/test';

/** Delays each SQL statement that contains `sqlFragment` until the returned function is called. */
export async function delayStatements(page: Page, sqlFragment: string): Promise<() => Promise<void>> {
  const resumeHandle = await page.evaluateHandle((fragment) => {
    const { postMessage } = MessagePort.prototype;
    const { promise: resumed, resolve: resume } = Promise.withResolvers<void>();
    MessagePort.prototype.postMessage = function (message, ...args) {
      const sendMessage = () => postMessage.call(this, message, ...args);
      if (JSON.stringify(message).includes(fragment)) void resumed.then(sendMessage);
      else sendMessage();
    };
    return resume;
  }, sqlFragment);
  return () => resumeHandle.evaluate((resume) => resume());
}
