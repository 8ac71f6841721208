import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScannerProps } from '../../hooks/platform';

const SCAN_INTERVAL_MS = 120;

async function createDetector() {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  // By default the decoder comes from a CDN, which fails offline.
  prepareZXingModule({ overrides: { locateFile: () => '/vendor/zxing_reader.wasm' } });
  return new BarcodeDetector({
    formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'code_39', 'qr_code', 'data_matrix'],
  });
}

/** Draws the part of the current frame that `object-fit: cover` shows, at the camera's resolution. */
function drawVisibleFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): void {
  const scale = Math.max(video.clientWidth / video.videoWidth, video.clientHeight / video.videoHeight);
  canvas.width = Math.round(video.clientWidth / scale);
  canvas.height = Math.round(video.clientHeight / scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video, (canvas.width - video.videoWidth) / 2, (canvas.height - video.videoHeight) / 2);
}

/** Plays the camera in `video` and reports barcodes until `signal` aborts. */
async function scanBarcodes(video: HTMLVideoElement, signal: AbortSignal, onCode: (code: string) => void) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    const [detector] = await Promise.all([createDetector(), video.play()]);
    const canvas = document.createElement('canvas');
    while (!signal.aborted) {
      drawVisibleFrame(video, canvas);
      const [barcode] = await detector.detect(canvas);
      if (barcode && !signal.aborted) onCode(barcode.rawValue);
      await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
}

export function Scanner({ onCode, onUnavailable }: ScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleCode = useEffectEvent(onCode);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!videoRef.current) return;
    const scan = new AbortController();
    scanBarcodes(videoRef.current, scan.signal, (code) => handleCode(code)).catch((error: Error) => {
      if (!scan.signal.aborted) handleUnavailable(error.name === 'NotAllowedError' ? 'denied' : 'no-camera');
    });
    return () => scan.abort();
  }, []);

  return (
    <video
      ref={videoRef}
      muted
      playsInline
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
