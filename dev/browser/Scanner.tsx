import {useEffect, useEffectEvent, useRef} from 'react';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {ScannerProps} from '@/shared/services/types';
import {stopCamera} from './permissions';

const SCAN_INTERVAL_MS = 250;

// By default zxing-wasm fetches its binary from a CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

async function decodeFrame(video: HTMLVideoElement) {
  const {videoWidth: width, videoHeight: height} = video;
  const canvas =
    width > 0 && new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas) {
    return [];
  }
  canvas.drawImage(video, 0, 0);
  return readBarcodes(canvas.getImageData(0, 0, width, height), {
    formats: ['Code128', 'Code39'],
  });
}

export function Scanner({active, onCode, onError}: ScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) {
      return undefined;
    }
    const streamPromise = navigator.mediaDevices.getUserMedia({
      video: {facingMode: 'environment'},
    });
    streamPromise.then(
      stream => (video.srcObject = stream),
      () => reportError(),
    );
    const timer = setInterval(
      async () =>
        (await decodeFrame(video)).forEach(({text}) => reportCode(text)),
      SCAN_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      streamPromise.then(stopCamera, () => {});
    };
  }, [active]);

  return (
    <video
      ref={videoRef}
      className="camera-preview"
      aria-hidden
      autoPlay
      muted
      playsInline
    />
  );
}
