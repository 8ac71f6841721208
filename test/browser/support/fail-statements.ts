import type { Page } from '@playwright/test';

/** Makes each SQL statement that contains `sqlFragment` throw, until the returned function is called. */
export async function failStatements(page: Page, sqlFragment: string): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle((fragment) => {
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (message, ...args) {
      if (JSON.stringify(message).includes(fragment)) throw new Error('Disk I/O error');
      postMessage.call(this, message, ...args);
    };
    return () => void (MessagePort.prototype.postMessage = postMessage);
  }, sqlFragment);
  return () => restoreHandle.evaluate((restore) => restore());
}
