// expo-camera would fetch its decoder from a CDN, so the browser gets a bundled one.
import jsQR from 'jsqr';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './camera';

const SCAN_EVERY_MS = 250;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  if (video.readyState < video.HAVE_CURRENT_DATA) return undefined;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

export function QrCamera({ active, onCode, onProblem }: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const scan = useEffectEvent(() => {
    const text = video.current && decodeFrame(video.current);
    if (text) onCode(text);
  });

  useEffect(() => {
    if (!active) return;
    const element = video.current!;
    const timer = setInterval(() => scan(), SCAN_EVERY_MS);
    const camera = openCamera().then(
      (stream) => (element.srcObject = stream),
      ({ name }: Error) => onProblem(name === 'NotAllowedError' ? 'refused' : 'unavailable'),
    );
    return () => {
      clearInterval(timer);
      void camera.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [active, onProblem]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
