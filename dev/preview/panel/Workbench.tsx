import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';
import appMarkUrl from '../../../assets/images/app-mark.png?url';
import { getRootElement } from '../rootElement';
import '../system/system.css';
import { AiField } from './AiField';
import { DeviceFields } from './DeviceFields';
import { Inbox } from './Inbox';
import { SelectField } from './SelectField';
import './workbench.css';

const SCREEN_SIZES = { standard: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
const SCREEN_LABELS = { standard: 'Standard phone', small: 'Small phone' };

function Workbench(): ReactElement {
  const [screenName, setScreenName] = useState<keyof typeof SCREEN_SIZES>('standard');
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <main className="workbench">
      <div className={`phone-frame ${screenName}`}>
        <iframe key={launchCount} title="Quayside" src="/" {...SCREEN_SIZES[screenName]} />
      </div>
      <aside>
        <header>
          <img src={appMarkUrl} alt="" />
          <h1>Quayside preview</h1>
          <p>
            Tap <strong>Continue with Apple</strong> and choose <strong>Alex Test</strong> to see a
            fleet's map, or ask for a code with any email address.
          </p>
        </header>
        <section>
          <h2>Phone</h2>
          <DeviceFields />
          <SelectField
            label="Screen"
            value={screenName}
            labelsByValue={SCREEN_LABELS}
            onChange={setScreenName}
          />
          <button onClick={() => setLaunchCount(launchCount + 1)}>Restart the app</button>
        </section>
        <section>
          <h2>AI stand-in</h2>
          <AiField />
        </section>
        <section>
          <h2>Inbox</h2>
          <Inbox />
        </section>
      </aside>
    </main>
  );
}

export function mountWorkbench(): void {
  createRoot(getRootElement()).render(<Workbench />);
}
