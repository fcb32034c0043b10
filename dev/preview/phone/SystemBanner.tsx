import {useEffect, useState, type ReactElement} from 'react';
import {createEmitter} from '../../../src/utils/emitter';

const BANNER_DURATION_MS = 6000;

interface Banner {
  kind: 'notification' | 'link';
  title: string;
  body: string;
  onPress?: () => void;
}

const banners = createEmitter<Banner>();

export function showSystemBanner(banner: Banner): void {
  banners.emit(banner);
}

/** Draws what the OS would show over the app: a notification, or a switch to another app. */
export function SystemBanner(): ReactElement | null {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => banners.subscribe(setBanner), []);
  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) {
    return null;
  }
  return (
    <button
      className="system-banner"
      data-testid={`system-${banner.kind}`}
      onClick={() => {
        setBanner(null);
        banner.onPress?.();
      }}>
      <img src="/logo.svg" alt="" width={38} height={38} />
      <span>
        <strong>{banner.title}</strong>
        <span className="system-banner-body">{banner.body}</span>
      </span>
    </button>
  );
}
