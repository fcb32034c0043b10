import {useState, type ReactElement} from 'react';
import testLogins from '../test-logins.json';

function CopyButton({text}: {text: string}): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      className="copy-button"
      data-hint={isCopied ? 'Copied' : 'Copy'}
      onClick={async () => {
        await navigator.clipboard.writeText(text);
        setIsCopied(true);
      }}
      onBlur={() => setIsCopied(false)}>
      {text}
    </button>
  );
}

export function TestLogins(): ReactElement {
  return (
    <details className="card" open>
      <summary>Test logins</summary>
      <ul className="test-logins">
        {testLogins.map(({email, password, fullName, description}) => (
          <li key={email}>
            <p>
              <strong>{fullName}</strong> {description}
            </p>
            <CopyButton text={email} />
            <CopyButton text={password} />
          </li>
        ))}
      </ul>
    </details>
  );
}
