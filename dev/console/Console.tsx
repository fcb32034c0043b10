import {useState, type ReactElement, type ReactNode} from 'react';
import {PhoneControls} from './PhoneControls';
import {PhoneFrame} from './PhoneFrame';
import {TestLogins} from './TestLogins';

export function Console({children}: {children: ReactNode}): ReactElement {
  const [isDark, setIsDark] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches,
  );
  return (
    <div className="console">
      <link rel="stylesheet" href="/console.css" precedence="default" />
      <PhoneFrame isDark={isDark} />
      <main lang="en">
        <header className="console-header">
          <img src="/logo.svg" alt="" width={44} height={44} />
          <div>
            <h1>Foja</h1>
            <p>Development preview. Nothing beside the phone is released.</p>
          </div>
        </header>
        <PhoneControls isDark={isDark} onChangeIsDark={setIsDark} />
        <TestLogins />
        {children}
      </main>
    </div>
  );
}
