import './launcher.css';

import { useState } from 'react';

import { AppIcon } from '../../src/companion/components/icon';
import { LANGUAGE_NAMES } from '../../src/core/i18n/i18n';
import { readControls, type ScenarioControls, updateControls } from '../scenario';
import { ThemeVariables } from '../theme-variables';
import { DATA_ACTIONS, resetPreview, STORE_ACTIONS } from './actions';
import { Actions, Select, Toggle } from './fields';

const DEVICES = {
  standard: { width: 393, height: 852 },
  small: { width: 320, height: 660 },
  tablet: { width: 744, height: 1000 },
};

/** The article opens the app's links in the frame named "app". */
const FRAMES = [
  { name: 'article', title: 'Safari: sample article', url: '/article/index.html' },
  { name: 'app', title: 'Companion app', url: '/setup' },
];

export function Launcher() {
  const [controls, setControls] = useState(readControls);
  const [device, setDevice] = useState<keyof typeof DEVICES>('standard');
  const [colorScheme, setColorScheme] = useState<'light dark' | 'light' | 'dark'>('light dark');

  const bindControl = <Name extends keyof ScenarioControls>(name: Name) => ({
    value: controls[name],
    onChange(value: ScenarioControls[Name]) {
      updateControls({ [name]: value });
      setControls(readControls());
    },
  });

  return (
    <div className="launcher" style={{ colorScheme }}>
      <ThemeVariables />
      <header>
        <h1>
          <AppIcon size={44} /> Thai Reader
        </h1>
        <p>
          Select Thai text in the article and tap ไทย. Both frames share one store. Purchases and
          translation are simulated: a translation reads “[ja] …”.
        </p>
      </header>
      <aside>
        <fieldset>
          <legend>Device</legend>
          <Select
            label="Interface language"
            options={{ '': 'Browser’s', ...LANGUAGE_NAMES } as Record<string, string>}
            {...bindControl('interfaceLanguage')}
          />
          <Select
            label="Appearance"
            options={{ 'light dark': 'System', light: 'Light', dark: 'Dark' }}
            value={colorScheme}
            onChange={setColorScheme}
          />
          <Select
            label="Size"
            options={{ standard: 'iPhone', small: 'Small iPhone', tablet: 'iPad' }}
            value={device}
            onChange={setDevice}
          />
          <Select
            label="iOS"
            options={{ '26.2': '26', '17.2': '17' } as Record<string, string>}
            {...bindControl('systemVersion')}
          />
          <Toggle label="Offline" {...bindControl('isOffline')} />
        </fieldset>
        <fieldset>
          <legend>Translation</legend>
          <Toggle label="Download fails" {...bindControl('isDownloadFailing')} />
          <Select
            label="Translating"
            options={{ normal: 'Normal', slow: 'Slow', timeout: 'Times out', failing: 'Fails' }}
            {...bindControl('translation')}
          />
        </fieldset>
        <fieldset>
          <legend>App Store</legend>
          <Select
            label="Next purchase"
            options={{
              success: 'Succeeds',
              pending: 'Needs approval',
              cancelled: 'Is cancelled',
              failed: 'Fails',
            }}
            {...bindControl('purchaseOutcome')}
          />
          <Actions actions={STORE_ACTIONS} />
        </fieldset>
        <fieldset>
          <legend>Data</legend>
          <Toggle label="Writes fail" {...bindControl('isStorageFailing')} />
          <Actions actions={{ ...DATA_ACTIONS, Reset: resetPreview }} />
        </fieldset>
      </aside>
      {/* Both pages read these two controls once, so the key reloads them. */}
      <main key={`${controls.interfaceLanguage} ${controls.systemVersion}`}>
        {FRAMES.map(({ name, title, url }) => (
          <figure key={name}>
            <figcaption>
              <a href={url} target="_blank" rel="noreferrer">
                {title} ↗
              </a>
            </figcaption>
            <iframe name={name} title={title} src={url} style={DEVICES[device]} />
          </figure>
        ))}
      </main>
    </div>
  );
}
