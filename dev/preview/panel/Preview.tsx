import { BoletoSection } from './BoletoSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { NotificationSection } from './NotificationSection';
import { Section } from './Section';
import { ServerSection } from './ServerSection';
import { SmsSection } from './SmsSection';
import { usePhone } from './hooks/usePhone';

export function Preview() {
  const { frameRef, device, settings, updateSettings, restartApp } = usePhone();
  const sharedText = device?.sharedTexts.at(-1);

  return (
    <div className="preview">
      <main className="phone">
        <iframe ref={frameRef} title="Fôlego" src="/phone.html" />
      </main>
      <aside className="panel">
        <header>
          <h1>Fôlego preview</h1>
          <p className="secondary">
            The real app and server. SMS, payments and the device are stand-ins.
          </p>
        </header>
        <LoginSection />
        <div className="columns">
          <div className="column">
            <SmsSection />
            <ServerSection />
            <BoletoSection camera={device?.camera} />
          </div>
          <div className="column">
            {sharedText && (
              <Section title="Shared text">
                <pre>{sharedText}</pre>
              </Section>
            )}
            <DeviceSection
              settings={settings}
              onChange={updateSettings}
              onRestart={restartApp}
            />
            {device && (
              <NotificationSection notifications={device.notifications} />
            )}
          </div>
        </div>
      </aside>
    </div>
  );
}
