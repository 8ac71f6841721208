import type { SharedFile } from '../../hooks/platform';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function downloadFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType });
  // A desktop's share sheet cannot save the file.
  const isTouchDevice = matchMedia('(pointer: coarse)').matches;
  if (!isTouchDevice || !navigator.canShare?.({ files: [file] })) return downloadFile(file);

  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Browsers refuse some file types, and any share that starts more than a few seconds after the tap.
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) downloadFile(file);
  }
}
