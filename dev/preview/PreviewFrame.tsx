import { useRef } from 'react';

import { REINSTALL_PATH } from './reinstallApp';
import { ScenarioPanel } from '../scenario/ScenarioPanel';

/** The app runs in an iframe, so that its window has a phone's dimensions. */
export function PreviewFrame() {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="preview">
      <div className="phone">
        <iframe ref={iframeRef} title="Watchfloor" src={location.href} />
      </div>
      <ScenarioPanel
        onReinstall={() => iframeRef.current?.contentWindow?.location.replace(REINSTALL_PATH)}
      />
    </main>
  );
}
