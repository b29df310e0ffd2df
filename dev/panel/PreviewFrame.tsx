import { useRef, type ReactNode } from 'react';
import type { PreviewControls } from '../browser/previewControls';
import { ControlPanel } from './ControlPanel';
import './panel.css';

const POLL_INTERVAL_MS = 50;

/** The app in a phone-sized frame, which also confines its sheets, beside the control panel. */
export function PreviewFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  async function getControls(): Promise<PreviewControls> {
    for (;;) {
      const controls = frameRef.current?.contentWindow?.preview;
      if (controls) return controls;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  async function reinstallApp(): Promise<void> {
    await (await getControls()).eraseInstall();
    await new Promise((resolve) => {
      frameRef.current?.addEventListener('load', resolve, { once: true });
      frameRef.current?.setAttribute('src', '/');
    });
  }

  return (
    <main className="preview">
      <div className="phone">
        <iframe ref={frameRef} title="Phone" src={location.pathname + location.search} />
      </div>
      <ControlPanel getControls={getControls} reinstallApp={reinstallApp} />
    </main>
  );
}
