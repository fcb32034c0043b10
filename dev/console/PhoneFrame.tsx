import type {ReactElement} from 'react';

const FRAME_ID = 'phone-frame';

export function getPhoneWindow(): Window {
  const frame = document.getElementById(FRAME_ID) as HTMLIFrameElement;
  return frame.contentWindow!;
}

export function PhoneFrame({isDark}: {isDark: boolean}): ReactElement {
  return (
    <iframe
      id={FRAME_ID}
      title="Phone"
      src="/?systemBars"
      className={isDark ? 'is-dark' : undefined}
    />
  );
}
